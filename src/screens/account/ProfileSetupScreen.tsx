import type { ReactElement } from 'react';
import { Intro } from '../../components/layout/Intro';
import { Screen } from '../../components/layout/Screen';
import { SubmitButton } from '../shared/SubmitButton';
import { ProfileFields, useProfileForm } from './ProfileFields';
import { SignOutButton } from './SignOutButton';

export function ProfileSetupScreen(): ReactElement {
  const { form, save } = useProfileForm();
  return (
    <Screen hasHeader={false} footer={<SubmitButton control={form.control} label="Continue" onPress={save} />}>
      <Intro title="What should we call you?" message="Bank details can wait until you are ready to withdraw." />
      <ProfileFields control={form.control} onSubmit={save} />
      <SignOutButton />
    </Screen>
  );
}
