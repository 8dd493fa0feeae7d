import type { ViewStyle } from 'react-native';
import { colors, radius } from '../../theme/theme';

/** A backing that keeps white buttons visible over any photo. */
export const overPhoto: ViewStyle = {
  position: 'absolute',
  borderRadius: radius.round,
  backgroundColor: `${colors.ink}B3`,
};
