import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../components/theme/theme';
import { Screen } from '../../components/ui/Screen';

type ReviewLayoutProps = {
  summary: ReactNode;
  photos: (height: number) => ReactNode;
  details: ReactNode;
  footer: ReactNode;
};

const PHONE_PHOTO_HEIGHT = 340;
const DATA_WIDTH = 440;
/** The gallery's caption and arrows, under its photo. */
const CAPTION_HEIGHT = sizes.control;

/** One column on a phone. On a wide screen the photos stay in view while the data scrolls beside them. */
export function ReviewLayout({ summary, photos, details, footer }: ReviewLayoutProps): ReactElement {
  const { width } = useWindowDimensions();
  const [paneHeight, setPaneHeight] = useState(0);
  if (width < sizes.wideScreen) {
    return (
      <Screen footer={footer}>
        {summary}
        {photos(PHONE_PHOTO_HEIGHT)}
        {details}
      </Screen>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.photos} onLayout={(event) => setPaneHeight(event.nativeEvent.layout.height)}>
        {paneHeight > 0 ? photos(paneHeight - CAPTION_HEIGHT) : null}
      </View>
      <View style={styles.data}>
        <Screen footer={footer}>
          {summary}
          {details}
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  photos: { flex: 1, margin: spacing.lg, marginRight: spacing.sm },
  data: { width: DATA_WIDTH },
});
