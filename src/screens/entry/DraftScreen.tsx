import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { isBlank } from '../../store/drafts/draft';
import { saveDraftAgain } from '../../store/drafts/draftActions';
import { selectIsUnsaved } from '../../store/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { OpenDraft } from './DraftGate';

type DraftScreenProps = { open: OpenDraft; footer: ReactNode; children: ReactNode };

/** A screen of the claim flow. A failed save is said in the footer, which never scrolls out of sight. */
export function DraftScreen({ open: { draft, askToDelete }, footer, children }: DraftScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const isUnsaved = useAppSelector((state) => selectIsUnsaved(state, draft.id));
  return (
    <Screen
      footer={
        <>
          {isUnsaved && (
            <Banner tone="red" title="Not saved" message="Free up some space on this device before you close the app.">
              <Button label="Save again" variant="plain" onPress={() => dispatch(saveDraftAgain(draft.id))} />
            </Banner>
          )}
          {footer}
        </>
      }
    >
      {children}
      {!isBlank(draft) && (
        <Button label="Delete draft" variant="plain" isDestructive onPress={askToDelete} style={styles.last} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  last: { marginTop: 'auto' },
});
