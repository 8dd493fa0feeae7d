import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { radius, sizes, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';

type ToastProps = {
  /** A new object restarts the time, even with the same words. */
  toast: { message: string } | null;
  onDone: () => void;
};

const SHOWN_MS = 4_000;

/** Stays mounted while empty: a browser announces only changes to a region that it already knows. */
export function Toast({ toast, onDone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View role="status" style={[styles.region, { top: top + spacing.sm }]}>
      {toast ? (
        <View style={styles.toast}>
          <Text variant="subhead" color="surface" isBold isCentered>
            {toast.message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  region: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: sizes.column,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.ink,
    borderRadius: radius.sheet,
  },
}));
