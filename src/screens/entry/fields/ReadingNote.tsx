import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../components/accessibility/useAnnouncement';
import { spacing } from '../../../components/theme/theme';
import { type ColorName, useTheme } from '../../../components/theme/useTheme';
import { Button } from '../../../components/ui/Button';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { DraftPhoto } from '../../../store/drafts/draft';
import type { ReadingStatus } from '../../../store/drafts/readings/readings';
import { readingsRenewed } from '../../../store/drafts/readings/readingsSlice';
import { useAppDispatch } from '../../../store/hooks';

type NoteProps = { icon?: IconName; color?: ColorName; message: string; children?: ReactNode };

/** Shows a spinner where it has no icon. The usual notes are one line each, so the fields under them never move. */
export function Note({ icon, color = 'secondaryInk', message, children }: NoteProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={styles.note}>
      {icon ? <Icon name={icon} color={color} /> : <ActivityIndicator aria-hidden color={colors.tint} />}
      <Text variant="subhead" color={color} style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const WORDS = {
  receipt: {
    reading: 'Reading your receipt…',
    found: 'Receipt read. Check the details.',
    nothing: 'Nothing could be read. Retake, or type it.',
    offline: 'Offline. Enter the details yourself.',
  },
  barcode: {
    reading: 'Reading the barcode…',
    found: 'Barcode read. Check the product.',
    nothing: 'No barcode found. Retake, or type its digits.',
    offline: 'Offline. Type the digits under the bars.',
  },
  date: {
    reading: 'Reading the date…',
    found: 'Date read. Check it against the package.',
    nothing: 'No date found. Retake, or choose it below.',
    offline: 'Offline. Choose the date yourself.',
  },
};

function hasFindings({ role, reading }: DraftPhoto): boolean {
  if (!reading) return false;
  if (role === 'receipt')
    return Boolean(reading.storeName || reading.purchaseDate || reading.totalCents || reading.lines[0]);
  return Boolean(role === 'barcode' ? reading.upc : reading.bestByDate);
}

/** How the reading of a photo is going. The fields can be typed in meanwhile. */
export function ReadingNote({ photo, status }: { photo: DraftPhoto; status: ReadingStatus }): ReactElement | null {
  const dispatch = useAppDispatch();
  if (status.state === 'refused') return <Note icon="alert-circle" color="red" message={status.message} />;
  // A shelf need not show a legible date, so finding none there is no news.
  if (photo.role === 'shelf') return null;
  const words = WORDS[photo.role];
  if (status.state === 'reading') return <Note message={words.reading} />;
  if (status.state === 'offline') return <Note icon="wifi-off" message={words.offline} />;
  if (hasFindings(photo)) return <Note icon="check-circle" message={words.found} />;
  if (status.state === 'read') return <Note icon="alert-triangle" color="amber" message={words.nothing} />;
  return (
    <Note icon="cloud-off" message="We could not read it just now.">
      <Button label="Try again" variant="plain" onPress={() => dispatch(readingsRenewed())} style={styles.action} />
    </Note>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  message: { flex: 1 },
  // The button keeps its full target without making the note taller.
  action: { marginVertical: -spacing.md, marginRight: spacing.xs },
});
