import { renderGroupInviteMail, renderListInviteMail, type Invitation } from './invite-mails';

const MARKUP = '<b>&';
const invitation: Invitation = {
  inviterName: 'Sam',
  inviterEmail: 'sam@example.com',
  recipientEmail: 'pat@example.com',
  hasAccount: false,
  appUrl: 'https://lists.example.com/open',
};

describe.each([
  ['listTitle', renderListInviteMail(invitation, MARKUP, 'edit')],
  ['groupName', renderGroupInviteMail(invitation, MARKUP)],
  ['inviterName', renderGroupInviteMail({ ...invitation, inviterName: MARKUP }, 'Family')],
])('markup in %s', (_parameterName, mail) => {
  test('is escaped in the HTML part', () => {
    expect(mail.html).toContain('&lt;b&gt;&amp;');
    expect(mail.html).not.toContain('<b>');
  });

  test('is unchanged in the text part', () => {
    expect(mail.text).toContain(MARKUP);
  });
});

test('names the address to sign up with when the recipient has no account', () => {
  expect(renderListInviteMail(invitation, 'Weekly', 'view').text).toContain(
    'sign up as pat@example.com',
  );
});
