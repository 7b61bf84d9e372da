import { escapeHtml } from './escape-html';

export const PRODUCT_NAME = 'Nested Lists';

/** Every string is plain text. Rendering escapes it. */
export type MailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'code'; code: string }
  | { type: 'card'; title: string; caption: string }
  | { type: 'button'; label: string; url: string };

export interface MailContent {
  subject: string;
  heading: string;
  blocks: MailBlock[];
  footer: string;
}

export interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Inter,Arial,sans-serif";

// Many mail clients drop <style>, so the light theme is inline and only the dark theme is here.
const DARK_THEME_CSS = `@media (prefers-color-scheme: dark) {
  .page { background: #121316 !important }
  .surface { background: #1E2025 !important }
  .control { background: #292B32 !important }
  .primary { color: #F2F3F5 !important }
  .secondary { color: #9FA3AE !important }
  .accent { color: #8BA3FF !important }
  .button { background: #8BA3FF !important; color: #121316 !important }
}`;

export function renderMail(content: MailContent): RenderedMail {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}

function renderText({ heading, blocks, footer }: MailContent): string {
  return `${[heading, ...blocks.map(renderTextBlock), footer, PRODUCT_NAME].join('\n\n')}\n`;
}

function renderTextBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'code':
      return `    ${block.code}`;
    case 'card':
      return `    ${block.title}\n    ${block.caption}`;
    case 'button':
      return `${block.label}:\n${block.url}`;
  }
}

function renderHtml({ subject, heading, blocks, footer }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>${DARK_THEME_CSS}</style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#F4F4F6">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font-family:${FONT_FAMILY};overflow-wrap:break-word">
<tr><td class="accent" style="padding:0 28px 16px;color:#3558E0;font-size:17px;font-weight:700">${PRODUCT_NAME}</td></tr>
<tr><td class="surface" style="padding:28px;border-radius:16px;background:#FFFFFF">
<h1 class="primary" style="margin:0;color:#16171B;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr><td class="secondary" style="padding:16px 28px 0;color:#666A75;font-size:13px;line-height:18px">${escapeHtml(footer)}</td></tr>
</table>
</body>
</html>`;
}

function renderHtmlBlock(block: MailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p class="primary" style="margin:16px 0 0;color:#16171B;font-size:17px;line-height:24px">${escapeHtml(block.text)}</p>`;
    case 'code':
      return `<p class="control primary" style="margin:20px 0 0;padding:18px 0;border-radius:14px;background:#F2F2F5;color:#16171B;font-size:32px;line-height:36px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(block.code)}</p>`;
    case 'card':
      return `<div class="control" style="margin:20px 0 0;padding:16px 20px;border-radius:14px;background:#F2F2F5">
<div class="primary" style="color:#16171B;font-size:19px;line-height:24px;font-weight:600">${escapeHtml(block.title)}</div>
<div class="secondary" style="padding-top:2px;color:#666A75;font-size:15px;line-height:20px">${escapeHtml(block.caption)}</div>
</div>`;
    case 'button':
      return `<a class="button" href="${escapeHtml(block.url)}" style="display:block;margin:20px 0 0;padding:15px 20px;border-radius:14px;background:#3558E0;color:#FFFFFF;font-size:17px;line-height:22px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(block.label)}</a>`;
  }
}
