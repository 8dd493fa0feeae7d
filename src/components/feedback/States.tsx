import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { spacing, type Tone } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { type IconName, IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.secondaryInk} />
    </View>
  );
}

type EmptyStateProps = {
  icon?: IconName;
  /** In place of the icon. */
  picture?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, picture, tone = 'tint', title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {icon ? <IconTile name={icon} tone={tone} size={56} /> : picture}
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondaryInk" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState icon="cloud-off" tone="grey" title="This did not load" message={message}>
        <Button label="Try again" variant="tinted" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  action: { width: 240, maxWidth: '100%', marginTop: spacing.sm },
});
