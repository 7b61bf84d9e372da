/* Draws the clock and the home indicator into a screenshot, so that content under them shows. */
html::before,
html::after {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

html::before {
  content: '9:41';
  top: 0;
  left: 9%;
  color: CanvasText;
  font: 600 15px / calc(env(safe-area-inset-top) * 1.15) 'Inter Variable';
}

html::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: CanvasText;
}
