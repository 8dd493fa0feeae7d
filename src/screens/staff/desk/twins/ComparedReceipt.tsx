import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '../../../../components/photos/gallery/PhotoViewer';
import { ScrollingPhoto, type ScrollingPhotoHandle } from '../../../../components/photos/ScrollingPhoto';
import { radius } from '../../../../components/theme/theme';
import { themedStyles } from '../../../../components/theme/useTheme';
import { IconButton } from '../../../../components/ui/Button';
import { Text } from '../../../../components/ui/Text';
import { usePhotoSource } from '../../../../store/hooks';
import type { Sale } from '../../../../utils/domain/schemas/review';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../utils/domain/submissions/submissionPhotos';
import { useKeys } from '../../keys/useKeys';

export type ReceiptHandle = ScrollingPhotoHandle & {
  /** Goes to the section before or after, and says whether there is one. */
  turn: (by: number) => boolean;
  enlarge: () => void;
};

/** For a receipt that is being asked about. */
export type ReceiptControls = {
  /** Where it starts, pointed out. With null it starts at the foot, where most receipts print their time. */
  sale?: Sale | null;
  /** Outlines it as the one that the keys act on. */
  hasKeys?: boolean;
  ref?: Ref<ReceiptHandle>;
};

type ComparedReceiptProps = ReceiptControls & {
  claim: Claim;
  /** The section to start at, with no `sale`. */
  firstKey: string;
  name: string;
  onShown?: () => void;
};

/** Fills its parent with a claim's receipt, a section at a time, each of which opens on the whole screen. */
export function ComparedReceipt(props: ComparedReceiptProps): ReactElement {
  const { claim, firstKey, name, sale, hasKeys, ref, onShown } = props;
  const styles = useStyles();
  const sourceOf = usePhotoSource();
  const scroller = useRef<ScrollingPhotoHandle>(null);
  const [turnedKey, setTurnedKey] = useState<string>();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photoKey = turnedKey ?? sale?.photoKey ?? firstKey;
  const keys = receiptKeys(claim.receipt);
  const index = keys.indexOf(photoKey);
  const hasSections = keys.length > 1;
  const photo = {
    source: sourceOf(photoKey),
    label: hasSections ? `${name}, part ${index + 1}` : name,
    region: photoKey === sale?.photoKey ? sale.region : null,
  };
  const step = (by: number): void => setTurnedKey(keys.at((index + by) % keys.length));
  const enlarge = (): void => setIsEnlarged(true);
  const shrink = (): void => setIsEnlarged(false);
  useKeys(isEnlarged && { f: { press: shrink } }, 'dialog');
  useImperativeHandle(ref, () => ({
    scrollBy: (screens) => scroller.current?.scrollBy(screens),
    turn(by) {
      const isThere = index + by in keys;
      if (isThere) step(by);
      return isThere;
    },
    enlarge,
  }));
  return (
    <View style={[styles.receipt, hasKeys && styles.outlined]}>
      <ScrollingPhoto
        key={photoKey}
        ref={scroller}
        {...photo}
        startsAtFoot={sale === null && !turnedKey}
        onShown={onShown}
        onEnlarge={enlarge}
      />
      {hasSections ? (
        <View style={styles.bar}>
          <IconButton icon="chevron-left" label={`Previous part of ${name}`} onPress={() => step(-1)} />
          <Text aria-live="polite" variant="footnote" isBold isCentered isTabular style={styles.place}>
            Part {index + 1} of {keys.length}
          </Text>
          <IconButton icon="chevron-right" label={`Next part of ${name}`} onPress={() => step(1)} />
        </View>
      ) : null}
      {isEnlarged ? <PhotoViewer {...photo} onStep={hasSections ? step : undefined} onClose={shrink} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  receipt: { flex: 1, overflow: 'hidden', borderRadius: radius.group, backgroundColor: colors.surface },
  outlined: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 1, outlineColor: colors.tint },
  bar: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
}));
