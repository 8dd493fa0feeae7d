import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { useTheme } from '../../components/theme/useTheme';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { selectIsOnline } from '../../store/connectionSlice';
import type { Draft } from '../../store/drafts/draft';
import { readReceipt } from '../../store/drafts/draftActions';
import { selectIsBeingRead } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Shows a spinner where it has no icon. Every note is one line, so the fields under it never move. */
function Note({ icon, message }: { icon?: IconName; message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View aria-live="polite" style={styles.note}>
      {icon ? <Icon name={icon} color="secondaryInk" /> : <ActivityIndicator aria-hidden color={colors.tint} />}
      <Text variant="subhead" color="secondaryInk" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Has the receipt's photo read, and says how that is going. The fields can be typed in meanwhile. */
export function ReadingNote({ draft: { id, receipt, reading } }: { draft: Draft }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isBeingRead = useAppSelector((state) => selectIsBeingRead(state, receipt.photoId));
  const unreadPhotoId = reading ? null : receipt.photoId;
  useEffect(() => {
    if (unreadPhotoId && isOnline) dispatch(readReceipt(id, unreadPhotoId));
  }, [dispatch, id, unreadPhotoId, isOnline]);

  if (!receipt.photoId) return null;
  if (reading?.storeName || reading?.purchaseDate || reading?.totalCents) {
    return <Note icon="check-circle" message="Receipt read. Check the details." />;
  }
  if (!isOnline) return <Note icon="wifi-off" message="Offline. Enter the details yourself." />;
  if (isBeingRead) return <Note message="Reading your receipt…" />;
  return <Note icon="edit-2" message="Enter the details from the receipt." />;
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
});
