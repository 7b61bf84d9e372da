import { createShoppingList } from '@planner/client/commands/create-shopping-list';
import { isZero } from '@planner/core/numbers/decimal';
import type { Rollup } from '@planner/core/rollup/types';
import { formatCount } from '@planner/core/text/format-count';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useState } from 'react';
import { useExecute } from '../../data/use-execute';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';

interface ShopButtonProps {
  itemTitle: string;
  rollup: Rollup;
}

export function ShopButton({ itemTitle, rollup }: ShopButtonProps): ReactNode {
  const { locale, haptics } = useServices();
  const { executeCommand } = useExecute();
  const { openItem } = useAppNavigation();
  const [isCreating, setIsCreating] = useState(false);

  async function createList(): Promise<void> {
    setIsCreating(true);
    const title = `Shopping for ${itemTitle}`;
    const result = await executeCommand((client) =>
      createShoppingList(client, { title, rollup, currencyCode: locale.currencyCode }),
    );
    setIsCreating(false);
    if (!result) return;
    haptics.playEffect('success');
    openItem(result.rootId);
    const partCountText = formatCount(result.topItemIds.length, 'part', locale.languageTag);
    showToast({ message: `New list with ${partCountText} to buy` });
  }

  return (
    <Button
      label="Shop"
      accessibilityHint="Creates a shopping list of the parts still needed"
      icon={ShoppingBasket}
      isCompact
      isLoading={isCreating}
      disabled={rollup.parts.every((part) => isZero(part.remainingQuantity))}
      onPress={() => void createList()}
      testID="totals.shop"
    />
  );
}
