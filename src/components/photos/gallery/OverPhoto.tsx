import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';

/** A backing that keeps white buttons visible over any photo. */
export function OverPhoto({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <View style={[useStyles().backing, style]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  backing: { position: 'absolute', borderRadius: radius.round, backgroundColor: colors.scrim },
}));
