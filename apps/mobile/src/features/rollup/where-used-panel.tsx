import { isZero } from '@planner/core/numbers/decimal';
import { formatNumber, formatQuantity } from '@planner/core/numbers/format-number';
import type { Part } from '@planner/core/rollup/types';
import { joinDetails } from '@planner/core/text/join-details';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { BottomPanel } from '../../ui/bottom-panel';
import { Card, CardRow } from '../../ui/card';
import {
  describeLocation,
  describeMultiplication,
  describeUnitPrice,
  formatCosts,
} from './rollup-wording';

const MAX_OCCURRENCE_COUNT = 50;

interface WhereUsedPanelProps {
  part: Part;
  buildCount: number;
  isOpen: boolean;
  onClose: () => void;
  onOpenItem: (itemId: string) => void;
  /** Undefined for a viewer. */
  onEditItems: ((itemIds: string[]) => void) | undefined;
}

export function WhereUsedPanel(props: WhereUsedPanelProps): ReactNode {
  const { part, buildCount, isOpen, onClose, onOpenItem, onEditItems } = props;
  const locale = useServices().locale.languageTag;
  const hiddenCount = part.occurrences.length - MAX_OCCURRENCE_COUNT;
  // What all occurrences have in common is said once, beside the cost.
  const sharedPrice = part.unpricedCount === 0 ? part.unitPrice : null;
  const hasOneStore = part.stores.length === 1 && part.occurrences.every(({ store }) => store);
  const sharedStore = hasOneStore ? part.stores[0] : undefined;
  const isPriced = part.costs.length > 0;
  return (
    <BottomPanel isOpen={isOpen} onClose={onClose} title={part.title} testID="whereUsed">
      <Card>
        <CardRow title="Quantity" value={formatQuantity(part.quantity, part.unit, locale)} />
        <CardRow
          title="Still needed"
          value={formatQuantity(part.remainingQuantity, part.unit, locale)}
        />
        <CardRow
          title="Cost"
          subtitle={
            joinDetails([
              sharedPrice && describeUnitPrice(sharedPrice, part.unit, locale),
              sharedStore,
            ]) || undefined
          }
          value={formatCosts(part.costs, locale).join(' + ') || 'no price'}
        />
        {onEditItems && part.occurrences.length > 1 && (
          <CardRow
            title="Set price or store everywhere"
            titleColor="tint"
            onPress={() => {
              onClose();
              onEditItems(part.occurrences.map((occurrence) => occurrence.itemId));
            }}
            testID="whereUsed.editAll"
          />
        )}
      </Card>
      <Card
        title="Where it's used"
        footer={
          hiddenCount > 0
            ? `And ${formatNumber(hiddenCount, locale)} more, all counted above.`
            : undefined
        }
      >
        {part.occurrences.slice(0, MAX_OCCURRENCE_COUNT).map((occurrence, index) => {
          const { itemId, price, unit, store, totalQuantity, remainingQuantity } = occurrence;
          const priceText = price ? describeUnitPrice(price, unit, locale) : 'no price';
          const details = joinDetails([
            describeMultiplication(occurrence, buildCount, locale),
            isPriced && !sharedPrice && priceText,
            !sharedStore && store,
            isZero(remainingQuantity) && !isZero(totalQuantity) && 'done',
          ]);
          return (
            <CardRow
              key={itemId}
              title={describeLocation(occurrence)}
              subtitle={details || undefined}
              subtitleColor={isPriced && !price ? 'warning' : undefined}
              value={formatQuantity(totalQuantity, unit, locale)}
              hasChevron
              onPress={() => {
                onClose();
                onOpenItem(itemId);
              }}
              testID={`whereUsed.occurrence.${index}`}
            />
          );
        })}
      </Card>
    </BottomPanel>
  );
}
