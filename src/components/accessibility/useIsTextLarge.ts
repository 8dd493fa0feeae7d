import { useWindowDimensions } from 'react-native';

/** A line of this many points holds a name beside an amount. */
const ROOMY_WIDTH = 310;

/** A phone enlarges the text, and a browser's zoom narrows the page. Either leaves less room on a line. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
