import { useWindowDimensions } from 'react-native';
import { sizes } from '../../components/theme/theme';

/** Whether the window has room for columns side by side. */
export function useIsWide(leastWidth: number = sizes.wideScreen): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= leastWidth;
}
