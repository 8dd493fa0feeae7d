import type { ReactElement } from 'react';
import { BestByField } from '../../../components/forms/BestByField';
import { itemOf } from '../../../store/drafts/draft';
import { barcodePhotoReused } from '../../../store/drafts/draftsSlice';
import { seenOn } from '../../../store/drafts/shown/draftRewards';
import { bestByAsRead, bestByOnBarcodePhoto, datesAsRead } from '../../../store/drafts/shown/draftValues';
import { useAppDispatch } from '../../../store/hooks';
import { formatDate } from '../../../utils/domain/calendarDate';
import type { ScreenProps } from '../../routes';
import { DraftGate } from '../draft/DraftGate';
import type { OpenDraft } from '../draft/openDraft';
import { dateForm } from '../fields/entryForms';
import { Offer, ReadDifference } from '../fields/Offer';
import { PhotoField } from '../fields/PhotoField';
import { useItemEditor } from '../fields/ProductFields';
import { useEntryForm } from '../fields/useEntryForm';
import { StepScreen } from './StepScreen';

type Props = ScreenProps<'ClaimDate'>;

function DateStep({ navigation, route: { params }, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const item = itemOf(draft, params.itemId);
  const edit = useItemEditor(open, item);
  const form = useEntryForm(open, dateForm(draft, item));
  const { photo, bestByDate = '' } = form.values;
  const onBarcodePhoto = bestByOnBarcodePhoto(draft, item);
  const shownBy = item.hasNoBarcode ? 'label' : 'barcode';
  const read = bestByAsRead(draft, item);
  const isOnPack = read === bestByDate || datesAsRead(draft, item)?.labelledDates?.includes(bestByDate);
  return (
    <StepScreen
      open={open}
      step={3}
      form={form}
      item={item}
      onNext={() => navigation.navigate('ClaimSubmit', { draftId: draft.id }, { pop: true })}
    >
      <PhotoField
        open={open}
        of="date"
        itemId={item.id}
        hint="Get close to the date on the package."
        error={form.errorOf('photo')}
      />
      {/* Under the camera, so that a late answer cannot move the shutter from under a thumb. */}
      {!photo && onBarcodePhoto && (
        <Offer
          icon="calendar"
          title={`Best by ${formatDate(onBarcodePhoto)}`}
          subtitle={`Your ${shownBy} photo shows it`}
          label={`Use the ${shownBy} photo`}
          onTake={() => dispatch(barcodePhotoReused(params))}
        />
      )}
      <BestByField
        seenOn={seenOn(draft)}
        program={program}
        value={bestByDate || null}
        onChange={(date) => edit({ bestByDate: date ?? '' })}
        error={form.errorOf('bestByDate')}
      />
      {read && !isOnPack && <ReadDifference read={formatDate(read)} onTake={() => edit({ bestByDate: read })} />}
    </StepScreen>
  );
}

export function DateScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <DateStep {...props} open={open} />}</DraftGate>;
}
