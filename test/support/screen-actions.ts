import type { User } from '@planner/core/model/types';
import { hashSecret } from '@planner/server/auth/secrets';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { Services } from '../../apps/mobile/src/services/types';
import { TEST_PASSWORD } from './test-apis';
import type { TestServer } from './test-server';

export async function pressElement(testID: string): Promise<void> {
  await fireEvent.press(await screen.findByTestId(testID));
}

/** Sends the full event sequence of a touch, which takes longer than `pressElement`. */
export async function pressAsUser(testID: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(testID));
}

export async function enterText(testID: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId(testID), text);
}

export async function enterTextAndBlur(testID: string, text: string): Promise<void> {
  await enterText(testID, text);
  await fireEvent(screen.getByTestId(testID), 'blur');
}

export async function setTestPassword(server: TestServer, user: User): Promise<void> {
  await server.database
    .updateTable('userAccount')
    .set({ passwordHash: await hashSecret(TEST_PASSWORD) })
    .where('id', '=', user.id)
    .execute();
}

/** Gives `user` a password and submits it on the sign-in screen. */
export async function signInAs(server: TestServer, user: User): Promise<void> {
  await setTestPassword(server, user);
  await enterText('sign-in.email', user.email);
  await enterText('sign-in.password', TEST_PASSWORD);
  await pressElement('sign-in.submit');
}

/** From the next launch, SQLite rejects each statement whose SQL or parameters contain `fragment`. */
export function failStatements({ databases, crashReporter }: Services, fragment: string): void {
  const { openDatabase } = databases;
  jest.spyOn(databases, 'openDatabase').mockImplementation(async (userId) => {
    const connection = await openDatabase(userId);
    return {
      ...connection,
      execute: (sql, parameters) =>
        [sql, ...parameters].join().includes(fragment)
          ? Promise.reject(new Error('database or disk is full'))
          : connection.execute(sql, parameters),
    };
  });
  jest.mocked(crashReporter.reportError).mockImplementation(() => {});
}
