import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useDoubleTapGuard } from '../../components/ui/useDoubleTapGuard';
import type { Draft } from '../../store/drafts/draft';
import { NOT_SUBMITTED } from '../../store/drafts/draftRows';

type SubmitFooterProps = {
  draft: Draft;
  disabled?: boolean;
  onSubmit: () => void;
  /** Above the button. */
  children: ReactNode;
};

/** Submit, under what became of the last try. It takes the place of Edit, so it too waits out a double tap. */
export function SubmitFooter({ draft: { delivery }, disabled, onSubmit, children }: SubmitFooterProps): ReactElement {
  const guard = useDoubleTapGuard();
  return (
    <View style={[styles.footer, guard]}>
      {delivery.state === 'refused' && <Banner tone="red" title="Refused" message={delivery.message} />}
      {delivery.state === 'reopened' && <Banner tone="grey" icon="edit-2" message={NOT_SUBMITTED} />}
      {children}
      <Button label={delivery.state === 'refused' ? 'Submit again' : 'Submit'} disabled={disabled} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
