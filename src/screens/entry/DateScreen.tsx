import type { ReactElement } from 'react';
import { BestByField } from '../../components/forms/BestByField';
import { PhotoCapture } from '../../components/photos/PhotoCapture';
import { itemOf } from '../../store/drafts/draft';
import { itemEdited } from '../../store/drafts/draftsSlice';
import { receiptValues } from '../../store/drafts/draftValues';
import { useAppDispatch } from '../../store/hooks';
import { deviceToday } from '../../utils/device/deviceDate';
import type { ScreenProps } from '../routes';
import { DraftGate, type OpenDraft } from './DraftGate';
import { dateErrors } from './entryErrors';
import { StepScreen } from './StepScreen';
import { useEntryForm } from './useEntryForm';

type Props = ScreenProps<'ClaimDate'>;

function DateStep({ navigation, route: { params }, open }: Props & { open: OpenDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { draft, program } = open;
  const item = itemOf(draft, params.itemId);
  const form = useEntryForm(dateErrors(item));
  return (
    <StepScreen
      open={open}
      step={3}
      form={form}
      item={item}
      onNext={() => navigation.navigate('ClaimReview', { draftId: draft.id }, { pop: true })}
    >
      <PhotoCapture
        kind="detail"
        label="Date photo"
        hint="Get close to the date on the package."
        photoId={item.datePhotoId}
        onPhoto={(datePhotoId) => dispatch(itemEdited({ ...params, changes: { datePhotoId } }))}
        error={form.errorOf('photo')}
      />
      <BestByField
        seenOn={receiptValues(draft).purchaseDate ?? deviceToday()}
        program={program}
        value={item.bestByDate}
        onChange={(bestByDate) => dispatch(itemEdited({ ...params, changes: { bestByDate } }))}
        error={form.errorOf('bestByDate')}
      />
    </StepScreen>
  );
}

export function DateScreen(props: Props): ReactElement {
  return <DraftGate draftId={props.route.params.draftId}>{(open) => <DateStep {...props} open={open} />}</DraftGate>;
}
