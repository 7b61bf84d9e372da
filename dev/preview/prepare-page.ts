import { router } from 'expo-router';
import { Dimensions } from 'react-native';
import { FONT_SCALE_KEY } from './preview-settings';

/** Makes the browser tab behave like the one running instance of the app on a phone. */
export function preparePage(): void {
  claimActiveTab();
  markSheetRoutes();
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  // Lets dev/driver open a route without a reload.
  Object.assign(window, { router });
}

/** Only one tab can open the SQLite files. The newest wins, so that a mailed link works. */
function claimActiveTab(): void {
  navigator.locks
    .request('active-tab', { steal: true }, () => new Promise(() => {}))
    .catch(() => location.replace('/inactive-tab.html'));
}

/** static/preview.css draws the sheet frame. The Navigation API also reports `pushState`. */
function markSheetRoutes(): void {
  function updateBodyClass(): void {
    document.body.classList.toggle('sheet-route', location.pathname.startsWith('/sheets/'));
  }
  updateBodyClass();
  window.navigation?.addEventListener('currententrychange', updateBodyClass);
}

/** Takes effect under mobile emulation only. It ignores `maxFontSizeMultiplier`. */
function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  // react-native-web reports a constant fontScale of 1 and has no setter for it.
  Object.assign(Dimensions.get('window'), { fontScale });
}
