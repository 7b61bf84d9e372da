import type { ItemPage } from '@planner/client/queries/item-page';
import type { ReactElement, ReactNode } from 'react';
import type { ScrollHandler } from '../../ui/use-collapsing-title';

/**
 * The props of the Outline, Map and Totals views. A view fills the screen below the top bar, inside
 * the list's tint, and adds the bottom safe-area inset itself.
 */
export interface ItemViewProps {
  page: ItemPage;
  /**
   * Returns the breadcrumb, title and view switch, with page margins. The view places it at its
   * top, usually as a list header. `accessory` goes beside the switch.
   */
  renderHeader: (accessory?: ReactNode) => ReactElement;
  /** The `onScroll` of a list that contains the header. It moves the title into the top bar. */
  onScroll: ScrollHandler;
}
