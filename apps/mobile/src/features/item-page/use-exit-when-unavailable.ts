import type { ItemPage } from '@planner/client/queries/item-page';
import { quoteTitle } from '@planner/core/text/quote-title';
import { useIsFocused, useNavigation, useRoute, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDataChange } from '../../data/use-data-change';
import { useIsScreenVisible } from '../../navigation/screen-visibility';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useClient } from '../../session/account-context';
import { showToast } from '../../ui/toast';

/**
 * Leaves the page once its item is deleted or its list has left the device. `page` is the last one
 * that was read.
 */
export function useExitWhenUnavailable({ item, list }: ItemPage, isListRemoved: boolean): void {
  const { user } = useClient();
  const { openHome } = useAppNavigation();
  const router = useRouter();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isVisible = useIsScreenVisible();
  const isFocused = useIsFocused();
  const isChangedRemotelyRef = useRef(false);
  const hasExitedRef = useRef(false);

  useDataChange(item.rootId, ({ remoteItemIds }) => {
    if (!item.deleted) isChangedRemotelyRef.current = remoteItemIds.includes(item.id);
  });

  /** Also closes the sheets above the page. A page below that is deleted too then closes itself. */
  function closePage(): void {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findIndex((route) => route.key === key);
    if (index > 0) router.dismiss(routes.length - index);
    else openHome();
  }

  const exitPage = useEffectEvent(() => {
    const isOwnDeletion =
      !isListRemoved && item.updatedBy === user.id && !isChangedRemotelyRef.current;
    // A deletion on this device has its Undo toast, and a sheet that made it closes itself first.
    if (hasExitedRef.current || (isOwnDeletion && !isFocused)) return;
    hasExitedRef.current = true;
    if (isListRemoved || list.deleted) openHome();
    else closePage();
    // The `listRemoved` notice has its own toast.
    if (isOwnDeletion || isListRemoved) return;
    showToast({ message: `${quoteTitle(list.deleted ? list.title : item.title)} was deleted` });
  });

  const isUnavailable = isListRemoved || item.deleted;
  useEffect(() => {
    if (isUnavailable && isVisible) exitPage();
  }, [isUnavailable, isVisible, isFocused]);
}
