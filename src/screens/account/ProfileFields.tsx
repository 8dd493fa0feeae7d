import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { type Control, type UseFormReturn, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormTextField';
import { spacing } from '../../components/theme/theme';
import { Group } from '../../components/ui/Group';
import { FactRow } from '../../components/ui/Row';
import { useSaveProfileMutation } from '../../store/api/accountApi';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { withReadableDomain } from '../../utils/domain/account/mailDomain';
import { displayNameField } from '../../utils/domain/schemas/account';
import { useSaveOutcome } from '../shared/useSaveOutcome';

const profileSchema = z.object({ displayName: displayNameField });

type Profile = z.infer<typeof profileSchema>;

type ProfileForm = {
  form: UseFormReturn<Profile>;
  save: () => void;
  lastSave: { isLoading: boolean; error?: unknown };
};

export function useProfileForm(): ProfileForm {
  const displayName = useAppSelector(selectUser)?.displayName ?? '';
  const [saveProfile, lastSave] = useSaveProfileMutation();
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  const { isDirty, defaultValues } = form.formState;
  // A name that was changed on another device shows here, unless one is being typed.
  const isOutdated = !isDirty && defaultValues?.displayName !== displayName;
  useEffect(() => {
    if (isOutdated) form.reset({ displayName });
  }, [isOutdated, displayName, form]);
  const tellOutcome = useSaveOutcome(form, 'Profile');
  const save = form.handleSubmit(async (profile) => {
    const { error } = await saveProfile(profile);
    if (!error) form.reset(profile);
    // A first name leads straight to Home, which greets the shopper by it.
    if (error || displayName) tellOutcome(error);
  });
  return { form, save, lastSave };
}

type ProfileFieldsProps = { control: Control<Profile>; onSubmit: () => void };

export function ProfileFields({ control, onSubmit }: ProfileFieldsProps): ReactElement {
  const email = useAppSelector(selectUser)?.email ?? '';
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <Group footnote="The program runs in the United States only.">
        <FactRow label="E-mail" value={withReadableDomain(email)} />
        <FactRow label="Country" value="United States" />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
