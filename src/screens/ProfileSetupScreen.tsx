import type { ReactElement } from 'react';
import { Intro } from '../components/Intro';
import { Screen } from '../components/Screen';
import { ProfileFields, useProfileForm } from './shared/ProfileFields';
import { SignOutButton } from './shared/SignOutButton';
import { SubmitButton } from './shared/SubmitButton';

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
