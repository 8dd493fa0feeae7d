import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { PRESSED_OPACITY, radius, sizes, spacing } from '../../../components/theme/theme';
import { themedStyles } from '../../../components/theme/useTheme';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { detailsEdited } from '../../../store/drafts/draftsSlice';
import { selectRecentStores } from '../../../store/drafts/shown/draftRows';
import { receiptAsRead } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { OpenDraft } from '../draft/openDraft';
import { EntryField } from './EntryField';
import type { ShownForm } from './useEntryForm';

/** The store's name. Where no reading gives it, the shopper's recent stores are one tap away. */
export function StoreField({ open: { draft }, form }: { open: OpenDraft; form: ShownForm }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const recent = useAppSelector((state) => selectRecentStores(state, draft.id));
  const offersRecent = recent.length > 0 && !receiptAsRead(draft).storeName && !form.awaited.includes('storeName');

  function enter(storeName: string): void {
    dispatch(detailsEdited({ draftId: draft.id, changes: { storeName } }));
  }

  return (
    <View style={styles.field}>
      <EntryField
        form={form}
        name="storeName"
        label="Store"
        autoCapitalize="words"
        autoCorrect={false}
        onEnter={enter}
      />
      {offersRecent && (
        <View role="group" aria-label="Recent stores" style={styles.chips}>
          {recent.map((name) => (
            <Pressable
              key={name}
              role="button"
              onPress={() => enter(name)}
              style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
            >
              <Icon name="map-pin" size={16} color="tint" />
              <Text variant="subhead" color="tint" isBold numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
}));
