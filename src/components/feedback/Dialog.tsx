import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../forms/FormScrollView';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { PinnedActions } from '../layout/PinnedActions';
import { DOUBLE_TAP_MS, useDoubleTapGuard } from '../layout/useDoubleTapGuard';
import { radius, sizes, spacing } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Banner } from './Banner';

type DialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** While the confirmed action runs, the dialog cannot be dismissed. */
  isBusy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  cancelLabel?: string;
  onCancel: () => void;
};

const FADE_MS = 150;
// Its buttons lie over the screen's own, so it stays, unseen, to catch the second tap of a double tap.
const FADE_AND_LINGER = { 0: { opacity: 1 }, [FADE_MS / DOUBLE_TAP_MS]: { opacity: 0 }, 1: { opacity: 0 } };

// react-native-modal listens for Android's Back button everywhere, which react-native-web logs as an error.
if (Platform.OS === 'web') BackHandler.addEventListener = () => ({ remove() {} });

/** A question with one action and a way out: at the thumb on a phone, in the middle of a wide screen. */
export function Dialog({
  isVisible,
  title,
  message,
  children,
  confirmLabel,
  onConfirm,
  isDestructive,
  isBusy = false,
  error,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const guard = useDoubleTapGuard(isVisible, `${title} ${message}`);
  const dismiss = (): void => {
    if (!isBusy) onCancel();
  };
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut={FADE_AND_LINGER}
      animationInTiming={FADE_MS}
      animationOutTiming={DOUBLE_TAP_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropOpacity={isDark ? 0.7 : 0.4}
      // The library's own backdrop would be a keyboard stop with no name.
      customBackdrop={
        <View style={styles.backdrop} onStartShouldSetResponder={() => !guard} onResponderRelease={dismiss} />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={dismiss}
      style={styles.modal}
    >
      <KeyboardSafeView>
        <View
          style={[
            styles.place,
            width > sizes.column && styles.middle,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View style={styles.card} onAccessibilityEscape={dismiss}>
            <FormScrollView contentContainerStyle={styles.content}>
              {/* A browser's focus starts here, so that a second Enter cannot confirm by accident. */}
              <View tabIndex={-1} style={styles.question}>
                <Text role="heading" aria-level={2} variant="title">
                  {title}
                </Text>
                {message ? <Text color="secondaryInk">{message}</Text> : null}
              </View>
              {children}
            </FormScrollView>
            <PinnedActions style={[styles.actions, guard]}>
              {error ? <Banner tone="red" message={error} /> : null}
              <Button label={confirmLabel} onPress={onConfirm} isDestructive={isDestructive} isBusy={isBusy} />
              <Button label={cancelLabel} onPress={onCancel} variant="plain" disabled={isBusy} />
            </PinnedActions>
          </View>
        </View>
      </KeyboardSafeView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.viewfinder },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.sm, pointerEvents: 'box-none' },
  middle: { justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    backgroundColor: colors.surface,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  question: { gap: spacing.sm, outlineStyle: 'solid', outlineWidth: 0 },
  actions: { gap: spacing.sm, padding: spacing.lg, paddingVertical: spacing.sm },
}));
