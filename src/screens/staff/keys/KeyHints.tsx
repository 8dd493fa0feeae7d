import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { Text } from '../../../components/ui/Text';
import { useIsWide } from '../useIsWide';
import { useAreKeysOn } from './keysSetting';
import { HAS_KEYS } from './useKeys';

/** A key that does nothing just now keeps its place, dimmed. */
export type KeyHint = [key: string, meaning: string, isLive?: boolean];

export function useShowsKeys(): boolean {
  const areOn = useAreKeysOn();
  return useIsWide() && HAS_KEYS && areOn;
}

export function KeyCap({ name }: { name: string }): ReactElement | null {
  const styles = useStyles();
  if (!useShowsKeys()) return null;
  return (
    <View style={styles.cap}>
      <Text variant="footnote" isBold isCentered>
        {name}
      </Text>
    </View>
  );
}

/** What the keys do, where there is likely to be a keyboard. */
export function KeyHints({ hints }: { hints: (KeyHint | false)[] }): ReactElement | null {
  const styles = useStyles();
  if (!useShowsKeys()) return null;
  return (
    <View role="note" aria-label="Keys" style={styles.hints}>
      {hints
        .filter((hint) => hint !== false)
        .map(([key, meaning, isLive = true]) => (
          <View
            key={key}
            role="group"
            aria-label={meaning}
            aria-disabled={!isLive}
            style={[styles.hint, !isLive && styles.resting]}
          >
            <KeyCap name={key} />
            <Text variant="footnote" color="secondaryInk">
              {meaning}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hints: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  resting: { opacity: 0.4 },
  cap: {
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: 6,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.outline,
  },
}));
