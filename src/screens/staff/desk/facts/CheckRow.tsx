import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PhotoCrop } from '../../../../components/photos/PhotoCrop';
import { insetFocusRing, spacing } from '../../../../components/theme/theme';
import { type ColorName, themedStyles } from '../../../../components/theme/useTheme';
import { Icon, type IconName } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { usePhotoSource } from '../../../../store/hooks';
import type { Check } from '../../../../utils/domain/schemas/review';
import { inWords } from '../../../../utils/domain/wording/codes';
import type { PhotoPlace } from '../photos/useDeskPhotos';
import type { Entry } from './entries';

type Look = { icon: IconName; color: ColorName };

const BY_EYE: Look = { icon: 'eye', color: 'secondaryInk' };
const LOOKS: Record<Check['result'], Look> = {
  agrees: { icon: 'check-circle', color: 'green' },
  differs: { icon: 'alert-circle', color: 'red' },
  not_read: { icon: 'help-circle', color: 'amber' },
};

const CROP_HEIGHTS = { line: 48, label: 64, wholeLabel: 132 };

function verdictOf({ result, entered, found }: Check): string {
  if (result === 'differs' && !found) return 'Differs: it is not in the photo';
  if (!found || found.toLowerCase() === entered.toLowerCase()) return inWords(result);
  return result === 'agrees' ? `Agrees with ${found}` : `${inWords(result)}: the photo shows ${found}`;
}

/** A label with nothing found on it is shown whole. A whole receipt would say nothing at this size. */
function cropHeight({ field }: Entry, check: Check | undefined): number | null {
  if (field !== 'upc' && field !== 'bestByDate') return check?.region ? CROP_HEIGHTS.line : null;
  return check?.region ? CROP_HEIGHTS.label : CROP_HEIGHTS.wholeLabel;
}

type CheckRowProps = { entry: Entry; check: Check | undefined; onShow: (place: PhotoPlace) => void };

/** An entered value, beside the part of its photo where the reader found it. */
export function CheckRow({ entry, check, onShow }: CheckRowProps): ReactElement {
  const styles = useStyles();
  const sourceOf = usePhotoSource();
  const { icon, color } = (check && LOOKS[check.result]) ?? BY_EYE;
  const verdict = check ? verdictOf(check) : 'Check by eye';
  const differs = check?.result === 'differs';
  const { photoKey, region } = check ?? { ...entry, region: null };
  const height = cropHeight(entry, check);
  return (
    <Pressable
      role="button"
      aria-label={`${entry.label}, ${entry.value}. ${verdict}. ${region ? 'Show where' : 'Show the photo'}`}
      onPress={() => onShow({ photoKey, region })}
      style={({ pressed }) => [styles.row, insetFocusRing, differs && styles.differing, pressed && styles.pressed]}
    >
      <View style={styles.entered}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.words}>
          <View style={styles.fact}>
            <Text variant="subhead" color="secondaryInk">
              {entry.label}
            </Text>
            <Text variant="headline" isTabular style={styles.value}>
              {entry.value}
            </Text>
          </View>
          <Text variant="footnote" color={color} isBold={differs}>
            {verdict}
          </Text>
        </View>
      </View>
      {height ? <PhotoCrop source={sourceOf(photoKey)} region={region} style={[styles.crop, { height }]} /> : null}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  differing: { backgroundColor: colors.redWash },
  pressed: { backgroundColor: colors.pressed },
  entered: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  value: { maxWidth: '100%' },
  crop: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));
