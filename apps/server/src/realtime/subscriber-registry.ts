import type { HubEvent } from './event-hub';
import { SetIndex } from './set-index';
import type { Subscriber } from './subscriber';

/** Routes hub events to the sockets of this instance. */
export class SubscriberRegistry {
  private readonly byRootId = new SetIndex<Subscriber>();
  private readonly byUserId = new SetIndex<Subscriber>();
  private readonly bySessionId = new SetIndex<Subscriber>();

  addSubscriber(subscriber: Subscriber): void {
    this.byUserId.add(subscriber.device.userId, subscriber);
    this.bySessionId.add(subscriber.sessionId, subscriber);
  }

  removeSubscriber(subscriber: Subscriber): void {
    this.replaceRootIds(subscriber, []);
    this.byUserId.delete(subscriber.device.userId, subscriber);
    this.bySessionId.delete(subscriber.sessionId, subscriber);
  }

  replaceSubscriptions(subscriber: Subscriber, rootIds: string[]): void {
    this.replaceRootIds(subscriber, rootIds);
    subscriber.authorize();
  }

  dispatchEvent(event: HubEvent): void {
    switch (event.type) {
      case 'commit':
        for (const subscriber of this.byRootId.get(event.commit.rootId)) {
          if (subscriber.socket !== event.sourceSocket) subscriber.deliverCommit(event.commit);
        }
        return;
      case 'listAdvanced':
        for (const subscriber of this.byRootId.get(event.rootId)) subscriber.deliverAdvance(event);
        return;
      case 'sessionsEnded':
        for (const subscriber of event.sessionIds.flatMap((id) => this.bySessionId.get(id))) {
          subscriber.endSession();
        }
        return;
      case 'accessChanged':
        return announceAccessChange(event.userIds.flatMap((id) => this.byUserId.get(id)));
      case 'eventsLost':
        return announceAccessChange(this.byUserId.getAll());
    }
  }

  private replaceRootIds(subscriber: Subscriber, rootIds: string[]): void {
    for (const rootId of subscriber.rootIds) this.byRootId.delete(rootId, subscriber);
    subscriber.rootIds = new Set(rootIds);
    for (const rootId of subscriber.rootIds) this.byRootId.add(rootId, subscriber);
  }
}

function announceAccessChange(subscribers: Subscriber[]): void {
  for (const subscriber of subscribers) {
    subscriber.authorize();
    subscriber.socket.sendMessage({ type: 'accessChanged' });
  }
}
