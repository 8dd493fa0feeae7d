import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { type Draft, itemOf } from '../../store/drafts/draft';
import { startDraft } from '../../store/drafts/draftActions';
import { useAppDispatch } from '../../store/hooks';
import { newId } from '../../utils/device/newId';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import type { RootNavigation } from '../routes';
import { barcodeErrors, dateErrors, firstError, receiptErrors } from './entryErrors';
import { type Destination, replaceFlow } from './flowNavigation';

type ClaimFlow = { startClaim: () => void; openDraft: (draftId: string) => void };

/** The first unfinished step with the earlier ones behind it, or Review & submit for a draft that has got that far. */
function routesToResume(draft: Draft, program: ProgramTerms): Destination[] {
  const draftId = draft.id;
  const item = draft.items[0] ?? itemOf(draft, newId());
  const steps: Destination[] = [
    { name: 'ClaimReceipt', params: { draftId } },
    { name: 'ClaimBarcode', params: { draftId, itemId: item.id } },
    { name: 'ClaimDate', params: { draftId, itemId: item.id } },
  ];
  const unfinished = [receiptErrors(draft, program), barcodeErrors(draft, item), dateErrors(item)].findIndex(
    firstError,
  );
  const isPastSteps = unfinished < 0 || draft.items.length > 1 || draft.isQueued || draft.refusal !== null;
  return isPastSteps ? [{ name: 'ClaimReview', params: { draftId } }] : steps.slice(0, unfinished + 1);
}

export function useClaimFlow(): ClaimFlow {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      startClaim: () => navigation.navigate('ClaimReceipt', { draftId: dispatch(startDraft()) }),
      openDraft: (draftId) => {
        const { drafts, program } = dispatch((_dispatch, getState) => getState());
        const draft = drafts.byId[draftId];
        if (draft && program) replaceFlow(navigation, ...routesToResume(draft, program));
      },
    }),
    [navigation, dispatch],
  );
}
