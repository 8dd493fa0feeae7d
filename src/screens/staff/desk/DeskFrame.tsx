import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../../components/layout/Screen';
import { useDoubleTapGuard } from '../../../components/layout/useDoubleTapGuard';
import { spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { type KeyHint, KeyHints } from '../keys/KeyHints';
import { KeysSwitch } from '../keys/KeysSwitch';
import { useIsWide } from '../useIsWide';

type DeskFrameProps = {
  children: ReactNode;
  /** Above the buttons, such as why the last one failed. */
  notice?: ReactNode;
  hints: (KeyHint | false)[];
  /** Plain buttons, before the main ones. */
  lesserButtons?: ReactNode;
  buttons?: ReactNode;
};

/** The desk's content, over a bar of its actions and their keys that spans the whole window. */
export function DeskFrame({ children, notice, hints, lesserButtons, buttons }: DeskFrameProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const guard = useDoubleTapGuard(useIsFocused());
  return (
    <ScreenFrame>
      <View style={styles.content}>{children}</View>
      <View style={styles.bar}>
        {notice}
        <View style={[isWide && styles.line, guard]}>
          {isWide ? <KeysSwitch /> : null}
          <View style={isWide && styles.content}>
            <KeyHints hints={hints} />
          </View>
          <View style={styles.lesser}>{lesserButtons}</View>
          <View style={isWide && styles.main}>{buttons}</View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { flex: 1 },
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lesser: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  main: { minWidth: 320 },
}));
