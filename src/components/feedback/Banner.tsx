import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { useIsTextLarge } from '../accessibility/useIsTextLarge';
import { radius, spacing, type Tone, tones } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  /** Screen readers announce it. So by default for a red banner, which is an error. */
  isAlert?: boolean;
  icon?: IconName;
  /** Under the message, such as a button. */
  children?: ReactNode;
};

const ICONS: Record<Tone, IconName> = {
  tint: 'info',
  grey: 'info',
  green: 'check-circle',
  amber: 'alert-triangle',
  red: 'alert-circle',
};

export function Banner({
  message,
  title,
  tone = 'tint',
  icon = ICONS[tone],
  isAlert = tone === 'red',
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  const isTextLarge = useIsTextLarge();
  useAnnouncement(isAlert ? message : null);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor: colors[wash] }]}>
      {isTextLarge ? null : <Icon name={icon} color={ink} />}
      <View style={styles.text}>
        {title ? (
          <Text variant="subhead" color={ink} isBold>
            {title}
          </Text>
        ) : null}
        <Text variant="subhead">{message}</Text>
        {children}
      </View>
    </View>
  );
}

/** A banner's own button, in line with its text. */
export function BannerAction(button: {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}): ReactElement {
  return <Button {...button} variant="link" style={styles.action} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.group,
  },
  text: { flex: 1, gap: 2 },
  action: { marginBottom: -spacing.sm },
});
