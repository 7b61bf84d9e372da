import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { InlineError } from '../../ui/inline-error';
import { Text } from '../../ui/text';
import { size, spacing, typography } from '../../ui/tokens';
import { AttributeIcon } from '../attributes/attribute-icon';
import type { EditorProps } from './editor-props';

const MIN_VALUE_WIDTH = 80;

/** Gives a label and its value the same first baseline, however many lines either has. */
export const ROW_TEXT_PADDING = (size.row - typography.body.lineHeight) / 2;

/** The style of a value that fills the row beside its label. */
export function useValueLayout(): { flexGrow: number; width: number; minHeight: number } {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, width: MIN_VALUE_WIDTH * fontScale, minHeight: size.row };
}

interface EditorRowProps {
  editor: EditorProps;
  /** The control at the end of the row. It moves under a label that leaves it no room. */
  children: ReactNode;
  error?: string | null;
  /** Shows the Clear button, which a mixed value always has. */
  isClearable?: boolean;
  /** Suggestions, options or a picker under the row. */
  accessory?: ReactNode;
}

export function EditorRow({
  editor,
  children,
  error,
  isClearable = false,
  accessory,
}: EditorRowProps): ReactNode {
  const { def, label, isMixed, canEdit, saveValue, testID } = editor;
  return (
    <View testID={testID}>
      <View style={styles.row}>
        {editor.heading ?? (
          <View aria-hidden style={styles.label}>
            <AttributeIcon def={def} color="secondaryText" />
            <Text style={styles.labelText}>{label}</Text>
          </View>
        )}
        <View style={styles.control}>
          {children}
          {canEdit && (isClearable || isMixed) && (
            <IconButton
              icon={CircleX}
              iconSize={18}
              color="controlBorder"
              label={`Clear ${label}`}
              onPress={() => void saveValue(null)}
              style={styles.clearButton}
              testID={`${testID}.clear`}
            />
          )}
        </View>
      </View>
      <InlineError message={error} style={styles.error} testID={`${testID}.error`} />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: {
    maxWidth: '100%',
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labelText: { flexShrink: 1, paddingVertical: ROW_TEXT_PADDING },
  control: {
    flexGrow: 1,
    maxWidth: '100%',
    alignSelf: 'stretch',
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  clearButton: { marginRight: -spacing.md },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
