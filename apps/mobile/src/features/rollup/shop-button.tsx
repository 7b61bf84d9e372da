import { isZero } from '@planner/core/numbers/decimal';
import type { Rollup } from '@planner/core/rollup/types';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactNode, useState } from 'react';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ActionMenu } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { type ShoppingSource, useShoppingList } from './use-shopping-list';

interface ShopButtonProps {
  item: ShoppingSource;
  rollup: Rollup;
}

/** Creates a shopping list. If it has made one before, it asks whether to open that one instead. */
export function ShopButton({ item, rollup }: ShopButtonProps): ReactNode {
  const { openItem } = useAppNavigation();
  const { lastList, isCreating, createList } = useShoppingList(item);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isComplete = rollup.parts.every((part) => isZero(part.remainingQuantity));

  return (
    <>
      <Button
        label="Shop"
        accessibilityHint="Creates a shopping list of the parts still needed"
        icon={ShoppingBasket}
        isCompact
        isLoading={isCreating}
        disabled={isComplete}
        onPress={() => (lastList ? setIsMenuOpen(true) : void createList(rollup))}
        testID="totals.shop"
      />
      {lastList && (
        <ActionMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          title="Shop"
          sections={[
            [
              {
                id: 'open',
                icon: ShoppingBasket,
                label: 'Open the list that you made',
                subtitle: lastList.title,
                onPress: () => openItem(lastList.rootId),
              },
              {
                id: 'create',
                icon: Plus,
                label: 'Make a new list',
                subtitle: 'With the parts that are needed now',
                onPress: () => void createList(rollup),
              },
            ],
          ]}
          testID="totals.shopMenu"
        />
      )}
    </>
  );
}
