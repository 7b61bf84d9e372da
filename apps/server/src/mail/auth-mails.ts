import { CODE_LIFETIME_MINUTES } from '@planner/core/protocol/auth';
import { PRODUCT_NAME, renderMail, type RenderedMail } from './render-mail';

// Anyone can request these mails for any address, so they hold no text that the requester typed.

const FOOTER = `This works once, for ${CODE_LIFETIME_MINUTES} minutes. Never pass it on. If you didn't ask for it, you can ignore this mail.`;

export function renderSignUpMail(code: string): RenderedMail {
  return renderMail({
    subject: `${code} is your ${PRODUCT_NAME} code`,
    heading: 'Confirm your address',
    blocks: [
      { type: 'paragraph', text: 'Enter this code in the app to finish signing up.' },
      { type: 'code', code },
    ],
    footer: FOOTER,
  });
}

/** Answers a sign-up for an address that has an account. Only the address's owner learns that. */
export function renderExistingAccountMail(code: string): RenderedMail {
  return renderMail({
    subject: `${code} is your ${PRODUCT_NAME} code`,
    heading: 'You already have an account',
    blocks: [
      { type: 'paragraph', text: 'Enter this code in the app to sign in to it.' },
      { type: 'code', code },
      {
        type: 'paragraph',
        text: 'Your name and password stay as they were. You can change both in Settings.',
      },
    ],
    footer: FOOTER,
  });
}

export function renderMagicLinkMail(code: string, linkUrl: string): RenderedMail {
  return renderMail({
    subject: `${code} is your ${PRODUCT_NAME} code`,
    heading: `Sign in to ${PRODUCT_NAME}`,
    blocks: [
      { type: 'button', label: 'Sign in on this phone', url: linkUrl },
      { type: 'paragraph', text: 'Or enter this code in the app.' },
      { type: 'code', code },
      {
        type: 'paragraph',
        text: 'Forgot your password? Once you are in, set a new one in Settings.',
      },
    ],
    footer: FOOTER,
  });
}
