import type { ImportWarning } from '@planner/core/import/warnings';
import { formatNumber } from '@planner/core/numbers/format-number';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { BottomPanel } from '../../ui/bottom-panel';
import { Card, CardRow } from '../../ui/card';

const MAX_INLINE_DETAIL_COUNT = 1;

export function WarningsCard({ warnings }: { warnings: ImportWarning[] }): ReactNode {
  const { languageTag } = useServices().locale;
  const [selectedWarning, setSelectedWarning] = useState<ImportWarning | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (warnings.length === 0) return null;

  function openWarning(warning: ImportWarning): void {
    setSelectedWarning(warning);
    setIsPanelOpen(true);
  }

  const unlistedCount = selectedWarning
    ? selectedWarning.count - selectedWarning.details.length
    : 0;
  return (
    <>
      <Card title="What changes" testID="import.warnings">
        {warnings.map((warning) => {
          const hasPanel = warning.count > MAX_INLINE_DETAIL_COUNT;
          const isLossless = warning.code === 'scaledPrice';
          return (
            <CardRow
              key={warning.code}
              icon={isLossless ? Info : TriangleAlert}
              iconColor={isLossless ? 'secondaryText' : 'warning'}
              title={warning.title}
              subtitle={warning.details[0]}
              value={hasPanel ? formatNumber(warning.count, languageTag) : undefined}
              hasChevron={hasPanel}
              onPress={hasPanel ? () => openWarning(warning) : undefined}
              testID={`import.warning.${warning.code}`}
            />
          );
        })}
      </Card>
      <BottomPanel
        isOpen={isPanelOpen}
        onClose={() => setIsPanelOpen(false)}
        title={selectedWarning?.title ?? ''}
        testID="import.warning-details"
      >
        <Card
          footer={
            unlistedCount > 0 ? `and ${formatNumber(unlistedCount, languageTag)} more` : undefined
          }
        >
          {selectedWarning?.details.map((detail, index) => (
            <CardRow key={index} title={detail} />
          ))}
        </Card>
      </BottomPanel>
    </>
  );
}
