import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHeadingFocus } from '../accessibility/focus';
import { FormScrollView } from '../forms/FormScrollView';
import { column, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { KeyboardSafeView } from './KeyboardSafeView';
import { PinnedActions } from './PinnedActions';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { usePullToRefresh } from './usePullToRefresh';

type FrameProps = {
  children: ReactNode;
  /** The main action, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** False where the navigator draws no header, so that the screen itself clears the status bar. */
  hasHeader?: boolean;
};

/** Safe areas, the keyboard and the footer, around content that does its own scrolling. */
export function ScreenFrame({ children, footer, hasHeader = true }: FrameProps): ReactElement {
  const styles = useStyles();
  const isInFront = useIsFocused();
  const guard = useDoubleTapGuard(isInFront);
  useHeadingFocus(isInFront);
  return (
    <KeyboardSafeView>
      <SafeAreaView edges={hasHeader ? ['left', 'right', 'bottom'] : undefined} style={styles.frame}>
        {children}
        {footer ? (
          <View style={styles.footer}>
            <PinnedActions style={[styles.actions, guard]}>{footer}</PinnedActions>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardSafeView>
  );
}

type ScreenProps = FrameProps & { onRefresh?: () => Promise<unknown> };

/** A scrolling column whose children are its sections. */
export function Screen({ children, onRefresh, ...frame }: ScreenProps): ReactElement {
  const styles = useStyles();
  const refresh = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frame}>
      <FormScrollView
        contentContainerStyle={styles.content}
        refreshControl={onRefresh && <RefreshControl {...refresh} />}
      >
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  content: { ...column, flexGrow: 1, gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separator },
  actions: { ...column, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
