import { toSingleLine } from '@planner/core/import/normalize-text';
import type { ColumnRole, ImportColumn } from '@planner/core/import/types';
import { truncateText } from '@planner/core/text/truncate-text';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { ActionMenu } from '../../ui/action-menu';
import { Card, CardRow } from '../../ui/card';
import { useTheme } from '../../ui/theme';
import { size } from '../../ui/tokens';
import { useRowLimit } from '../../ui/use-row-limit';
import { getRoleHint, ROLE_LABELS } from './column-role-wording';

const INITIAL_COLUMN_COUNT = 8;
const MAX_EXAMPLE_LENGTH = 28;

const GENERAL_ROLES: ColumnRole[] = ['attribute', 'skip'];
const TOTALS_ROLES: ColumnRole[] = ['quantity', 'unit', 'price', 'total', 'packSize', 'currency'];
const TABLE_SECTIONS: ColumnRole[][] = [
  ['title', 'notes', 'checked'],
  GENERAL_ROLES,
  TOTALS_ROLES,
  ['level', 'itemNumber'],
];
/** An outline already has titles, nesting and checked states. */
const OUTLINE_SECTIONS: ColumnRole[][] = [['notes', ...GENERAL_ROLES], TOTALS_ROLES];

interface ColumnsCardProps {
  columns: ImportColumn[];
  isTable: boolean;
  onChooseRole: (index: number, role: ColumnRole) => void;
}

/** In a wide table, the columns that were recognized come first. */
function getDisplayOrder(columns: ImportColumn[]): number[] {
  const isGeneral = (column: ImportColumn) => GENERAL_ROLES.includes(column.role);
  const orderedColumns =
    columns.length > INITIAL_COLUMN_COUNT
      ? [...columns.filter((column) => !isGeneral(column)), ...columns.filter(isGeneral)]
      : columns;
  return orderedColumns.map((column) => column.index);
}

export function ColumnsCard({ columns, isTable, onChooseRole }: ColumnsCardProps): ReactNode {
  const { colors } = useTheme();
  // The order is kept from the first preview, so that a row does not move when its role changes.
  const [displayOrder] = useState(() => getDisplayOrder(columns));
  const [menuColumn, setMenuColumn] = useState<ImportColumn | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { rowLimit, moreRow } = useRowLimit(
    columns.length,
    INITIAL_COLUMN_COUNT,
    'import.columns.more',
  );
  if (columns.length === 0) return null;

  const orderedColumns = [...columns].sort(
    (first, second) => displayOrder.indexOf(first.index) - displayOrder.indexOf(second.index),
  );
  const getMenuActions = (column: ImportColumn, roles: ColumnRole[]) =>
    roles.map((role) => ({
      id: role,
      label: ROLE_LABELS[role].label,
      subtitle: getRoleHint(role, column),
      isSelected: role === column.role,
      onPress: () => onChooseRole(column.index, role),
    }));
  const roleSections = isTable ? TABLE_SECTIONS : OUTLINE_SECTIONS;

  return (
    <>
      <Card title={isTable ? 'Columns' : 'Fields'} testID="import.columns">
        {orderedColumns.slice(0, rowLimit).map((column) => (
          <CardRow
            key={column.index}
            title={truncateText(column.name, MAX_EXAMPLE_LENGTH * 2)}
            titleColor={column.role === 'skip' ? 'secondaryText' : undefined}
            subtitle={toSingleLine(truncateText(column.exampleText, MAX_EXAMPLE_LENGTH))}
            value={ROLE_LABELS[column.role].label}
            trailing={<ChevronsUpDown size={size.smallIcon} color={colors.secondaryText} />}
            onPress={() => {
              setMenuColumn(column);
              setIsMenuOpen(true);
            }}
            testID={`import.column.${column.name}`}
          />
        ))}
        {moreRow}
      </Card>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={`Use “${menuColumn?.name}” as`}
        sections={menuColumn ? roleSections.map((roles) => getMenuActions(menuColumn, roles)) : []}
        testID="import.role"
      />
    </>
  );
}
