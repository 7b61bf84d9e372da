import { createTestList } from '../support/list-builder';
import { createTestApis, generateEmail, TEST_PASSWORD } from '../support/test-apis';
import { getMailedCode } from '../support/test-mailbox';
import { setUpAcceptanceCheck } from './harness/acceptance-check';

const check = setUpAcceptanceCheck();

test('check 12: an invited address sees the list under "Shared with me" after sign-up', async () => {
  const { driver, device, server, session } = check;
  const email = generateEmail();
  const { rootId } = await createTestList(device, { title: 'Weekly' });
  await device.waitUntilSynced();
  await createTestApis(server).createShare(session.token, rootId, { email, role: 'edit' });
  // The invite mail precedes the mail with the code.
  await server.mailbox.takeMail(email);

  await driver.tap('sign-in.sign-up');
  await driver.typeText('sign-up.name', 'Lee');
  await driver.typeText('sign-up.email', email);
  await driver.typeText('sign-up.password', TEST_PASSWORD);
  await driver.tap('sign-up.submit');
  await driver.typeText('verify-code.code', getMailedCode(await server.mailbox.takeMail(email)));

  await driver.expectText('Shared with me');
  await driver.expectElement('home.list.Weekly');
});
