import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, useWindowDimensions, View } from 'react-native';
import { pressOnSpace } from '../accessibility/pressOnSpace';
import { useIsTextLarge } from '../accessibility/useIsTextLarge';
import { insetFocusRing, sizes, spacing, type Tone } from '../theme/theme';
import { type ColorName, themedStyles } from '../theme/useTheme';
import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';

/** With less room than this for the words, what ends the row moves under them. */
const NARROWEST_WORDS = 96;

type RowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityLabel'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Cuts the title short, in lists whose rows open the full text. The subtitle has dates and amounts, and stays whole. */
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

/** Large text needs the whole width: the icon then gives way, and a picture moves above the words. */
export function Row({
  title,
  titleColor,
  subtitle,
  numberOfLines,
  icon,
  tone,
  leading,
  children,
  footer,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="secondaryInk" />,
  ...pressable
}: RowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isToggle = pressable.role === 'checkbox' || pressable.role === 'switch';
  const isStacked = isTextLarge && !isToggle;
  const content = (
    <>
      {isStacked ? null : (leading ?? (icon && !isTextLarge && <IconTile name={icon} tone={tone} />))}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: NARROWEST_WORDS * fontScale }]}>
          {isStacked && leading ? <View style={styles.picture}>{leading}</View> : null}
          <Text color={titleColor} numberOfLines={numberOfLines && numberOfLines * (isTextLarge ? 2 : 1)}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="secondaryInk">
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
      {...(isToggle && pressOnSpace(onPress))}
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
        <Text color="secondaryInk">{label}</Text>
        <Text isTabular selectable>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  picture: { alignSelf: 'flex-start', marginBottom: spacing.xs },
  footer: { width: '100%' },
  fact: { minHeight: sizes.touchTarget, rowGap: 0, justifyContent: 'space-between' },
}));
