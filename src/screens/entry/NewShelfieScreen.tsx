import { type ReactElement, useEffect, useState } from 'react';
import { BestByField } from '../../components/forms/BestByField';
import { FieldError } from '../../components/forms/Field';
import { TextField } from '../../components/forms/TextField';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { RewardLine } from '../../components/submissions/RewardLine';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { toFailure } from '../../store/api/failure';
import { useSubmitShelfieMutation } from '../../store/api/submissionsApi';
import { selectIsOnline } from '../../store/connectionSlice';
import { centsOf, type ProductEntry, productNameOf } from '../../store/drafts/draftValues';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import { toastShown } from '../../store/toastSlice';
import { deviceToday } from '../../utils/device/deviceDate';
import { newId } from '../../utils/device/newId';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { checkEligibility } from '../../utils/domain/eligibility';
import { storeNameField, typedPriceField } from '../../utils/domain/schemas/fields';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import { countOf } from '../../utils/domain/wording';
import { type PhotoId, removePhotos } from '../../utils/photos/photoFiles';
import type { ScreenProps } from '../routes';
import { DiscardGuard } from '../shared/DiscardGuard';
import { BEST_BY_MISSING, type EntryErrors, messageFor, productErrors } from './entryErrors';
import { ProductFields, ProductScanner } from './ProductFields';
import { useEntryForm } from './useEntryForm';

type Props = ScreenProps<'NewShelfie'>;

type ShelfieEntry = ProductEntry & {
  photoId: PhotoId | null;
  bestByDate: CalendarDate | null;
  storeName: string;
  price: string;
};

const BLANK: ShelfieEntry = {
  photoId: null,
  barcode: '',
  upcPhotoId: null,
  productName: null,
  product: null,
  bestByDate: null,
  storeName: '',
  price: '',
};

function shelfieErrors(entry: ShelfieEntry, program: ProgramTerms): EntryErrors {
  const eligibility = entry.bestByDate ? checkEligibility(deviceToday(), entry.bestByDate, program) : null;
  return {
    photo: entry.photoId ? undefined : 'Add a photo of the item on the shelf.',
    ...productErrors(entry),
    bestByDate: eligibility?.isEligible ? undefined : (eligibility?.message ?? BEST_BY_MISSING),
    storeName: messageFor(storeNameField, entry.storeName),
    price: messageFor(typedPriceField, entry.price),
  };
}

/** A Shelfie is no draft, so its photos go when they are replaced or the screen closes. */
function usePassingPhoto(photoId: PhotoId | null): void {
  useEffect(
    () => () => {
      if (photoId) removePhotos([photoId]);
    },
    [photoId],
  );
}

function ShelfieForm({ navigation, program }: Props & { program: ProgramTerms }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [id] = useState(newId);
  const [entry, setEntry] = useState(BLANK);
  const [submitShelfie, { isLoading, isSuccess, error }] = useSubmitShelfieMutation();
  const form = useEntryForm(shelfieErrors(entry, program));
  usePassingPhoto(entry.photoId);
  usePassingPhoto(entry.upcPhotoId);

  useEffect(() => {
    if (!isSuccess) return;
    dispatch(toastShown('Shelfie submitted'));
    navigation.replace('ShelfieDetail', { id });
  }, [isSuccess, id, dispatch, navigation]);

  function edit(changes: Partial<ShelfieEntry>): void {
    setEntry((entered) => ({ ...entered, ...changes }));
  }

  function submit(): void {
    const { photoId, barcode: upc, storeName, bestByDate, price } = entry;
    if (!photoId || !bestByDate) return;
    const productName = productNameOf(entry);
    submitShelfie({ id, upc, productName, storeName, bestByDate, shelfPriceCents: centsOf(price), photoId });
  }

  function notice(): ReactElement {
    if (form.summary) return <FieldError message={form.summary} />;
    if (!isOnline) {
      return <Banner tone="amber" icon="wifi-off" message="A Shelfie needs a connection. What you enter stays here." />;
    }
    if (error) return <Banner tone="red" message={toFailure(error).message} />;
    return <RewardLine label="Shelfie reward" cents={program.shelfieRewardCents} />;
  }

  return (
    <Screen
      footer={
        <>
          {notice()}
          <Button label="Submit" disabled={!isOnline} isBusy={isLoading} onPress={() => form.attempt(submit)} />
        </>
      }
    >
      <PhotoCapture
        kind="detail"
        label="Shelf photo"
        hint={`Show an item on the shelf within ${countOf(program.eligibilityDays, 'day')} of its best-by date. No need to buy it.`}
        photoId={entry.photoId}
        onPhoto={(photoId) => edit({ photoId })}
        error={form.errorOf('photo')}
      />
      {/* There is one camera, so the scanner waits for the shelf photo. */}
      {entry.photoId && (
        <ProductScanner entry={entry} onChange={edit} hint="Aim at the barcode, or just type its digits below." />
      )}
      <ProductFields entry={entry} onChange={edit} form={form} />
      <BestByField
        seenOn={deviceToday()}
        program={program}
        value={entry.bestByDate}
        onChange={(bestByDate) => edit({ bestByDate })}
        error={entry.bestByDate ? undefined : form.errorOf('bestByDate')}
      />
      <TextField
        label="Store"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(storeName) => edit({ storeName })}
        {...form.textField('storeName', entry.storeName)}
      />
      <TextField
        label="Shelf price"
        prefix="$"
        inputMode="decimal"
        onChangeText={(price) => edit({ price })}
        {...form.textField('price', entry.price)}
      />
      <DiscardGuard hasChanges={entry !== BLANK && !isSuccess} />
    </Screen>
  );
}

export function NewShelfieScreen(props: Props): ReactElement | null {
  const program = useAppSelector(selectProgram);
  return program && <ShelfieForm {...props} program={program} />;
}
