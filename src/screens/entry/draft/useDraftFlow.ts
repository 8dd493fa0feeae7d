import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { type Draft, itemOf } from '../../../store/drafts/draft';
import { startDraft } from '../../../store/drafts/draftActions';
import { draftOpened } from '../../../store/drafts/readings/readingsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { newId } from '../../../utils/device/newId';
import type { ProgramTerms } from '../../../utils/domain/schemas/program';
import type { RootNavigation } from '../../routes';
import { barcodeForm, dateForm, receiptForm } from '../fields/entryForms';
import { firstProblem } from '../fields/formChecks';
import { type Destination, replaceFlow } from './flowNavigation';

type DraftFlow = { startClaim: () => void; startShelfie: () => void; openDraft: (draftId: string) => void };

/** The first unfinished step with the earlier ones behind it, or Review & submit for a draft that has got that far. */
function routesToResume(draft: Draft, program: ProgramTerms): Destination[] {
  const draftId = draft.id;
  if (draft.kind === 'shelfie') return [{ name: 'NewShelfie', params: { draftId } }];
  const item = draft.items[0] ?? itemOf(draft, newId());
  const steps: Destination[] = [
    { name: 'ClaimReceipt', params: { draftId } },
    { name: 'ClaimBarcode', params: { draftId, itemId: item.id } },
    { name: 'ClaimDate', params: { draftId, itemId: item.id } },
  ];
  const forms = [receiptForm(draft, program), barcodeForm(draft, item, program), dateForm(draft, item)];
  const unfinished = forms.findIndex((form) => firstProblem(form));
  const isPastSteps = unfinished < 0 || draft.items.length > 1 || draft.replaces || draft.delivery.state !== 'editing';
  return isPastSteps ? [{ name: 'ClaimSubmit', params: { draftId } }] : steps.slice(0, unfinished + 1);
}

export function useDraftFlow(): DraftFlow {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      startClaim: () => navigation.navigate('ClaimReceipt', { draftId: dispatch(startDraft('claim')) }),
      startShelfie: () => navigation.navigate('NewShelfie', { draftId: dispatch(startDraft('shelfie')) }),
      openDraft: (draftId) => {
        const { drafts, program } = dispatch((_dispatch, getState) => getState());
        const draft = drafts.byId[draftId];
        if (!draft || !program) return;
        dispatch(draftOpened(draftId));
        replaceFlow(navigation, ...routesToResume(draft, program));
      },
    }),
    [navigation, dispatch],
  );
}
