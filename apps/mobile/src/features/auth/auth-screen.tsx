import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Pressable } from '../../ui/pressable';
import { Screen, TopBar } from '../../ui/screen';
import { Text } from '../../ui/text';
import { size, spacing } from '../../ui/tokens';

const MAX_FORM_WIDTH = 460;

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
  return (
    <Screen testID={testID}>
      <TopBar onBack={onBack} />
      <FormScrollView contentStyle={styles.content}>
        {illustration}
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
  content: { maxWidth: MAX_FORM_WIDTH, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  heading: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { minHeight: size.touchTarget, justifyContent: 'center', marginTop: 'auto' },
  footerText: { textAlign: 'center' },
});
