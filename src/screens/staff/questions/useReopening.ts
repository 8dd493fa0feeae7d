import { useReopenMutation } from '../../../store/api/reviewApi';
import { toastShown } from '../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { Submission } from '../../../utils/domain/schemas/submissions';
import { KIND_NAMES } from '../../../utils/format/submissions';

/** A decision, as it was shown. */
export type Decided = Pick<Submission, 'id' | 'kind'> & { revision: number };

/** `reopen` resolves to its failure, or to undefined once the submission is pending again. */
export function useReopening(): { reopen: (decided: Decided) => Promise<unknown>; isReopening: boolean } {
  const dispatch = useAppDispatch();
  const [send, { isLoading }] = useReopenMutation();
  async function reopen({ id, kind, revision }: Decided): Promise<unknown> {
    const { error } = await send({ id, revision });
    if (!error) dispatch(toastShown(`${KIND_NAMES[kind]} reopened`));
    return error;
  }
  return { reopen, isReopening: isLoading };
}
