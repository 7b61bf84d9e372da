import type { ShareRole } from '@planner/core/model/types';
import { PRODUCT_NAME, renderMail, type MailBlock, type RenderedMail } from './render-mail';

export interface Invitation {
  inviterName: string;
  inviterEmail: string;
  recipientEmail: string;
  hasAccount: boolean;
  /** The page that opens the app. */
  appUrl: string;
}

const ROLE_CAPTIONS: Record<ShareRole, string> = {
  view: 'You can view this list',
  edit: 'You can edit this list',
};

export function renderListInviteMail(
  invitation: Invitation,
  listTitle: string,
  role: ShareRole,
): RenderedMail {
  return renderMail({
    subject: `${invitation.inviterName} shared “${listTitle}” with you`,
    heading: `${invitation.inviterName} shared a list with you`,
    blocks: [
      { type: 'card', title: listTitle, caption: ROLE_CAPTIONS[role] },
      ...getNextStepBlocks(invitation, 'Shared with me'),
    ],
    footer: getFooter(invitation),
  });
}

export function renderGroupInviteMail(invitation: Invitation, groupName: string): RenderedMail {
  return renderMail({
    subject: `${invitation.inviterName} added you to “${groupName}”`,
    heading: `${invitation.inviterName} added you to a group`,
    blocks: [
      { type: 'card', title: groupName, caption: 'You get every list shared with this group' },
      ...getNextStepBlocks(invitation, 'Groups'),
    ],
    footer: getFooter(invitation),
  });
}

function getNextStepBlocks(invitation: Invitation, sectionName: string): MailBlock[] {
  const { hasAccount, recipientEmail, appUrl } = invitation;
  const text = hasAccount
    ? `It is waiting for you under “${sectionName}”.`
    : `Get the ${PRODUCT_NAME} app and sign up as ${recipientEmail}. It will be waiting for you under “${sectionName}”.`;
  return [
    { type: 'paragraph', text },
    { type: 'button', label: `Open ${PRODUCT_NAME}`, url: appUrl },
  ];
}

function getFooter({ inviterEmail }: Invitation): string {
  return `Invited by ${inviterEmail}. If you don't know them, you can ignore this mail.`;
}
