import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackgroundContext } from './background-context';
import { Pressable } from './pressable';
import { Text } from './text';
import { useTheme, type ColorName } from './theme';
import { radius, size, spacing } from './tokens';

export function CardSeparator(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />;
}

interface CardProps {
  title?: string;
  footer?: string;
  /** A separator is drawn between direct children. */
  children: ReactNode;
  testID?: string;
}

export function Card({ title, footer, children, testID }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.section} testID={testID}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <BackgroundContext value="card">
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <CardSeparator />}
              {child}
            </Fragment>
          ))}
        </BackgroundContext>
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export interface CardRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  /** Defaults to `titleColor`, or to `secondaryText` without one. */
  iconColor?: ColorName;
  /** Replaces `icon`, as an `Avatar` or a `TemplateIcon` does. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function CardRow(props: CardRowProps): ReactNode {
  const { title, subtitle, value, icon: Icon, isSelected, onPress, testID } = props;
  const { colors } = useTheme();
  const iconColor = colors[props.iconColor ?? props.titleColor ?? 'secondaryText'];
  const content = (
    <>
      {props.leading ?? (Icon && <Icon size={20} color={iconColor} />)}
      <View style={styles.texts}>
        <Text color={props.titleColor}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={props.subtitleColor ?? 'secondaryText'}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {props.trailing}
      {isSelected && <CircleCheck size={size.icon} color={colors.tint} />}
      {props.hasChevron && <ChevronRight size={18} color={colors.controlBorder} />}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      feedback="highlight"
      disabled={props.disabled}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  separator: { height: 1, marginLeft: spacing.lg },
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '55%', textAlign: 'right' },
});
