import { CLOSE_CODES } from '@planner/core/protocol/realtime';
import { selectAccess } from '../access/roles';
import type { ServerDatabase } from '../database/schema';
import { filterCommit, isSameDevice, type Device, type UnfilteredCommit } from '../sync/commit';
import type { MessageSocket } from './message-socket';

interface ListSequence {
  rootId: string;
  changeSequence: number;
}

/** An authenticated socket. It decides which of its lists' events the device may receive. */
export class Subscriber {
  /** The lists that the device asked for, whether or not the user can view them. */
  rootIds: ReadonlySet<string> = new Set();
  private viewableRootIds: ReadonlySet<string> = new Set();
  /** No rows are sent while an authorization is in progress. */
  private isAuthorizing = false;
  private isAuthorizationStale = false;
  /** Commits during an authorization, which its query may not have seen. */
  private readonly missedSequences = new Map<string, number>();

  constructor(
    private readonly database: ServerDatabase,
    readonly socket: MessageSocket,
    readonly sessionId: string,
    readonly device: Device,
  ) {}

  deliverCommit(commit: UnfilteredCommit): void {
    // Phones that were restored from one backup share a deviceId, so the author is notified too.
    if (isSameDevice(commit.author, this.device)) return this.deliverAdvance(commit);
    if (this.isAuthorizing) {
      this.recordMissedSequence(commit);
    } else if (this.viewableRootIds.has(commit.rootId)) {
      const filteredCommit = filterCommit(commit, this.device, this.viewableRootIds);
      this.socket.sendMessage({ type: 'commit', commit: filteredCommit });
    }
  }

  deliverAdvance({ rootId, changeSequence }: ListSequence): void {
    if (this.isAuthorizing) {
      this.recordMissedSequence({ rootId, changeSequence });
    } else if (this.viewableRootIds.has(rootId)) {
      this.socket.sendMessage({ type: 'listsAdvanced', lists: [{ rootId, changeSequence }] });
    }
  }

  endSession(): void {
    this.socket.close(CLOSE_CODES.sessionEnded, 'The session has ended');
  }

  /** Suspends delivery at once, reloads the user's access, then sends each list's changeSequence. */
  authorize(): void {
    this.isAuthorizationStale = true;
    if (this.isAuthorizing) return;
    this.isAuthorizing = true;
    this.completeAuthorization().catch((error: unknown) => this.socket.closeWithError(error));
  }

  private async completeAuthorization(): Promise<void> {
    let lists: ListSequence[] = [];
    while (this.isAuthorizationStale) {
      this.isAuthorizationStale = false;
      if (!(await this.hasSession())) return this.endSession();
      lists = await this.getViewableLists();
    }

    const subscribedLists = lists
      .filter(({ rootId }) => this.rootIds.has(rootId))
      .map(({ rootId, changeSequence }) => ({
        rootId,
        changeSequence: Math.max(changeSequence, this.missedSequences.get(rootId) ?? 0),
      }));
    this.viewableRootIds = new Set(lists.map((list) => list.rootId));
    this.missedSequences.clear();
    this.isAuthorizing = false;
    this.socket.sendMessage({ type: 'listsAdvanced', lists: subscribedLists });
  }

  private recordMissedSequence({ rootId, changeSequence }: ListSequence): void {
    const previousSequence = this.missedSequences.get(rootId) ?? 0;
    this.missedSequences.set(rootId, Math.max(previousSequence, changeSequence));
  }

  /** The session can end before this subscriber is registered, or while events are being lost. */
  private async hasSession(): Promise<boolean> {
    const session = await this.database
      .selectFrom('session')
      .select('id')
      .where('id', '=', this.sessionId)
      .executeTakeFirst();
    return session !== undefined;
  }

  private getViewableLists(): Promise<ListSequence[]> {
    return this.database
      .selectFrom(selectAccess(this.device.userId))
      .innerJoin('list', 'list.rootId', 'access.rootId')
      .select(['list.rootId', 'list.changeSequence'])
      .execute();
  }
}
