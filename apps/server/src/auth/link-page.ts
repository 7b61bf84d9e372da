import { createHash } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@planner/core/protocol/auth';
import { escapeHtml } from '../mail/escape-html';
import { PRODUCT_NAME } from '../mail/render-mail';

// Mail clients do not follow custom URL schemes, so a mail links to a page that does.

export const MAGIC_LINK_PATH = '/magic-link';
export const OPEN_APP_PATH = '/open';

const STYLE = `
:root { color-scheme: light dark; --page: #FFFFFF; --text: #16171B; --secondary: #666A75; --accent: #3558E0 }
@media (prefers-color-scheme: dark) {
  :root { --page: #121316; --text: #F2F3F5; --secondary: #9FA3AE; --accent: #8BA3FF }
}
body { margin: 0; background: var(--page); color: var(--text); font: 17px/24px system-ui, sans-serif }
main { max-width: 400px; margin: 0 auto; padding: 22vh 20px 40px }
h1 { margin: 0; font-size: 30px; line-height: 36px }
p { margin: 12px 0 0; color: var(--secondary) }
a { display: block; margin: 28px 0 20px; padding: 14px; border-radius: 14px; background: var(--accent);
  color: var(--page); font-weight: 600; text-align: center; text-decoration: none }
a:active { opacity: 0.7 }
small { display: block; color: var(--secondary); font-size: 15px; line-height: 20px }`;

const SCRIPT = `
const token = new URLSearchParams(location.hash.slice(1)).get('token');
if (token) document.querySelector('a').href += '?token=' + encodeURIComponent(token);`;

export const LINK_PAGE_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${getHashSource(STYLE)}`,
  `script-src ${getHashSource(SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The token is in the fragment, which browsers do not send, so no server or proxy can log it. */
export function getMagicLinkUrl(publicUrl: string, linkToken: string): string {
  return `${publicUrl}${MAGIC_LINK_PATH}#token=${linkToken}`;
}

export function renderMagicLinkPage(appLinkBaseUrl: string): string {
  return renderPage({
    heading: 'Finish signing in',
    text: `Your link works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    appUrl: `${appLinkBaseUrl}magic-link`,
    hint: 'Is the app on another device? Enter the code from the mail there instead.',
  });
}

export function renderOpenAppPage(appLinkBaseUrl: string): string {
  return renderPage({
    heading: "You're invited",
    text: 'Sign in or sign up with the address that got the invitation.',
    appUrl: appLinkBaseUrl,
    hint: `Nothing happens? Install ${PRODUCT_NAME} on your phone first.`,
  });
}

function renderPage(page: { heading: string; text: string; appUrl: string; hint: string }): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${PRODUCT_NAME}</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<h1>${page.heading}</h1>
<p>${page.text}</p>
<a href="${escapeHtml(page.appUrl)}">Open ${PRODUCT_NAME}</a>
<small>${page.hint}</small>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
}

function getHashSource(inlineCode: string): string {
  return `'sha256-${createHash('sha256').update(inlineCode).digest('base64')}'`;
}
