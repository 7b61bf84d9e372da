import { BottomPanel } from './bottom-panel';
import { Card, CardRow, type CardRowProps } from './card';

export interface MenuAction extends Pick<
  CardRowProps,
  'icon' | 'subtitle' | 'value' | 'isSelected' | 'disabled'
> {
  /** The row has the testID `${menuTestID}.${id}`. */
  id: string;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Each non-empty section is one card. */
  sections: MenuAction[][];
  testID: string;
}

/** Closes when an action is pressed. */
export function ActionMenu({ sections, ...panelProps }: ActionMenuProps) {
  return (
    <BottomPanel {...panelProps}>
      {sections
        .filter((actions) => actions.length > 0)
        .map((actions) => (
          <Card key={actions[0]?.id}>
            {actions.map(({ id, label, isDestructive, onPress, ...rowProps }) => (
              <CardRow
                key={id}
                {...rowProps}
                title={label}
                titleColor={isDestructive ? 'danger' : undefined}
                iconColor={isDestructive ? 'danger' : 'tint'}
                onPress={() => {
                  panelProps.onClose();
                  onPress();
                }}
                testID={`${panelProps.testID}.${id}`}
              />
            ))}
          </Card>
        ))}
    </BottomPanel>
  );
}
