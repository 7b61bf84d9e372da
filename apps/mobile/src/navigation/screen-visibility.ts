import { createContext, use } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** False while another screen covers this one. A sheet leaves the screen behind it visible. */
export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}
