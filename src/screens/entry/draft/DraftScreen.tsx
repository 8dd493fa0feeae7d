import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, BannerAction } from '../../../components/feedback/Banner';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { isBlank } from '../../../store/drafts/draft';
import { saveDraftsAgain } from '../../../store/drafts/draftActions';
import { selectSaveState } from '../../../store/drafts/draftsSlice';
import { deletionWords } from '../../../store/drafts/shown/deletionWords';
import { NOT_SAVED } from '../../../store/drafts/shown/draftRows';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { OpenDraft } from './openDraft';

type DraftScreenProps = { open: OpenDraft; footer: ReactNode; children: ReactNode };

/** An entry screen. A failed save is said in the footer, which never scrolls out of sight. */
export function DraftScreen({ open: { draft, askToDelete }, footer, children }: DraftScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const isUnsaved = useAppSelector((state) => selectSaveState(state, draft.id) === 'failed');
  return (
    <Screen
      footer={
        <>
          {isUnsaved && (
            <Banner tone="red" title="Not saved" message={NOT_SAVED}>
              <BannerAction label="Save again" onPress={() => dispatch(saveDraftsAgain())} />
            </Banner>
          )}
          {footer}
        </>
      }
    >
      {children}
      {!isBlank(draft) && (
        <Button
          label={deletionWords(draft).action}
          icon="trash-2"
          variant="link"
          onPress={askToDelete}
          style={styles.last}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  last: { marginTop: 'auto', alignSelf: 'center' },
});
