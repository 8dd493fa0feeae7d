import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Group } from '../../components/ui/Group';
import { ProgramLinks } from '../../components/ui/ProgramLinks';
import { Row } from '../../components/ui/Row';
import { useGetMeQuery } from '../../store/api/accountApi';
import { useGetProgramQuery } from '../../store/api/programApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/sessionActions';
import { selectUser } from '../../store/session/sessionSlice';
import { whomToAsk } from '../../utils/domain/wording/moneyWording';
import type { ScreenProps } from '../routes';
import { DiscardGuard } from '../shared/DiscardGuard';
import { SubmitButton } from '../shared/SubmitButton';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { MailSettings } from './MailSettings';
import { ProfileFields, useProfileForm } from './ProfileFields';
import { PasskeySettings } from './passkeys/PasskeySettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { form, save, lastSave } = useProfileForm();
  const { refetch: refreshBalance } = useGetMeQuery();
  const { refetch: refreshTerms } = useGetProgramQuery();
  const user = useAppSelector(selectUser);
  const program = useAppSelector(selectProgram);
  const [isDeleting, setIsDeleting] = useState(false);
  const { isDirty } = form.formState;
  return (
    <>
      <Screen footer={isDirty && <SubmitButton control={form.control} label="Save" onPress={save} />}>
        <ProfileFields control={form.control} onSubmit={save} />
        {user ? <MailSettings mailsDecisions={user.mailsDecisions} /> : null}
        <PasskeySettings />
        <ProgramLinks program={program} onOpenHelp={() => navigation.navigate('Help')} />
        <Group footnote="Unsent drafts stay on this device until you sign in again.">
          <Row icon="log-out" title="Sign out" titleColor="tint" trailing={null} onPress={() => dispatch(signOut())} />
        </Group>
        {user?.suspendedAt ? (
          <Banner
            tone="amber"
            icon="pause-circle"
            message={`A suspended account cannot be deleted. To find out more, ask ${whomToAsk(program)}.`}
          />
        ) : (
          <Group>
            <Row
              icon="trash-2"
              tone="red"
              title="Delete account"
              titleColor="red"
              trailing={null}
              onPress={() => {
                refreshBalance();
                refreshTerms();
                setIsDeleting(true);
              }}
            />
          </Group>
        )}
      </Screen>
      {user && program ? (
        <DeleteAccountDialog
          user={user}
          program={program}
          isVisible={isDeleting && !user.suspendedAt}
          onClose={() => setIsDeleting(false)}
          onAddBankDetails={() => navigation.navigate('BankDetails')}
        />
      ) : null}
      <DiscardGuard hasChanges={isDirty} lastSave={lastSave} />
    </>
  );
}
