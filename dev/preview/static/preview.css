:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: light-dark(#ffffff, #121316);
}

#root {
  display: flex;
}

/* Inter replaces the phone's system font. Phones draw no scrollbar track and no focus outline. */
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

input,
textarea {
  outline: none !important;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

/* The browser renders a sheet route as a full page. This gives it the frame of a native sheet. */
body.sheet-route {
  background: light-dark(#999999, #000000) !important;
}

body.sheet-route #root {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 10px) 0 0;
  height: auto;
  overflow: hidden;
  border-radius: 28px 28px 0 0;
}

/* The moved root reports no top inset, but a panel covers the whole window. */
body.sheet-route [aria-modal='true'] [aria-modal='true'] {
  padding-top: env(safe-area-inset-top);
}

.confirmation {
  box-sizing: border-box;
  width: 280px;
  padding: 20px 16px 16px;
  border: none;
  border-radius: 24px;
  outline: none;
  background: light-dark(#ffffff, #2a2c33);
  overflow-wrap: anywhere;
}

.confirmation::backdrop {
  background: rgb(0 0 0 / 40%);
}

.confirmation h2 {
  margin: 0 8px 6px;
  font-size: 17px;
  font-weight: 600;
}

.confirmation p {
  margin: 0 8px 16px;
  color: light-dark(#666a75, #b4b8c2);
  font-size: 15px;
  line-height: 20px;
  white-space: pre-line;
}

.confirmation button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  border: none;
  border-radius: 22px;
  outline: none;
  background: light-dark(#f2f2f5, #3a3d46);
  font-size: 17px;
}

.confirmation button.destructive {
  color: light-dark(#c8302b, #ff9088);
}

.date-picker {
  display: flex;
  gap: 8px;
  padding: 8px 16px;
}

.date-picker > * {
  min-height: 44px;
  padding: 0 12px;
  border: none;
  border-radius: 14px;
  background: light-dark(#f2f2f5, #2a2c33);
  font-size: 17px;
}

.date-picker input {
  flex: 1;
  min-width: 0;
}

.notice {
  max-width: 360px;
  margin: 30vh auto 0;
  padding: 0 20px;
  line-height: 1.4;
}

/*
 * The browser's stack hides a covered screen with `display: none`, where lists measure their rows
 * as 0 and lose their scroll offset. A native stack keeps the layout.
 */
#root [inert][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
