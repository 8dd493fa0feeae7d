import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

/** Words that are heard and not seen. Keep it mounted: a browser announces only changes to a region that it knows. */
export function Announcement({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" testID="announcement" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
