import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../accessibility/pressOnSpace';
import { insetFocusRing, sizes, spacing, type Tone } from '../theme/theme';
import { type ColorName, themedStyles } from '../theme/useTheme';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';

type RowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityLabel'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Cuts the title and subtitle short, in lists whose rows open the full text. */
  numberOfLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a product's picture. */
  leading?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  /** At the end of the row. A pressable row has a chevron there unless this is given; `null` leaves it empty. */
  trailing?: ReactNode;
  /** Under the row, across its whole width. */
  footer?: ReactNode;
  onPress?: () => void;
};

export function Row({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading = icon && <IconTile name={icon} tone={tone} />,
  children,
  footer,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="secondaryInk" />,
  ...pressable
}: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={[styles.body, footer ? styles.withFooter : null]}>
        <View style={styles.text}>
          <Text color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="secondaryInk" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
      {...((pressable.role === 'checkbox' || pressable.role === 'switch') && pressOnSpace(onPress))}
      style={({ pressed }) => [styles.row, insetFocusRing, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

type FactRowProps = { label: string; value: string };

/** A label and its value. A value too long for the line moves under the label. */
export function FactRow({ label, value }: FactRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.body, styles.fact]}>
        <Text color="secondaryInk" style={styles.wrapping}>
          {label}
        </Text>
        <Text isTabular selectable style={styles.wrapping}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  pressed: { backgroundColor: colors.pressed },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  text: { flex: 1, gap: 2 },
  withFooter: { flexWrap: 'wrap', rowGap: spacing.xs },
  footer: { width: '100%' },
  fact: { minHeight: sizes.touchTarget, flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  wrapping: { maxWidth: '100%' },
}));
