import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Pressable } from '../../ui/pressable';
import { Screen, TopBar } from '../../ui/screen';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';

const MAX_FORM_WIDTH = 460;
/** In a shorter window the illustration and the space above it would push the footer off screen. */
const MIN_SPACIOUS_HEIGHT = 640;
/** A taller window, as on a tablet, centres a phone-sized area that holds the form. */
const MAX_PHONE_HEIGHT = 900;

interface AuthScreenProps {
  illustration?: ReactNode;
  title: string;
  subtitle: ReactNode;
  onBack?: () => void;
  /** The link at the bottom of the screen. */
  footer?: { question: string; label: string; onPress: () => void; testID: string };
  children: ReactNode;
  testID: string;
}

export function AuthScreen(props: AuthScreenProps): ReactNode {
  const { illustration, title, subtitle, onBack, footer, children, testID } = props;
  const { height, fontScale } = useWindowDimensions();
  const hasSpareHeight = height / fontScale >= MIN_SPACIOUS_HEIGHT;
  const paddingTop = Math.max((height - MAX_PHONE_HEIGHT * fontScale) / 2, spacing.lg);
  return (
    <Screen testID={testID}>
      {(onBack || hasSpareHeight) && <TopBar onBack={onBack} />}
      <FormScrollView contentStyle={[styles.content, { paddingTop }]}>
        {hasSpareHeight && illustration}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText">{subtitle}</Text>
        </View>
        {children}
        {footer && (
          <Pressable
            label={footer.label}
            onPress={footer.onPress}
            style={styles.footer}
            testID={footer.testID}
          >
            <Text variant="label" color="secondaryText" style={styles.footerText}>
              {footer.question}{' '}
              <Text variant="label" color="tint" weight="semibold">
                {footer.label}
              </Text>
            </Text>
          </Pressable>
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: MAX_FORM_WIDTH, paddingHorizontal: spacing.xl },
  heading: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { minHeight: size.touchTarget, justifyContent: 'center', marginTop: 'auto' },
  footerText: { textAlign: 'center' },
});
