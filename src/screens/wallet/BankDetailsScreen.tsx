import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { Controller, type FieldPath, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { Choices } from '../../components/forms/Choices';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../components/theme/theme';
import { Section } from '../../components/ui/Group';
import { useSavePayoutAccountMutation } from '../../store/api/payoutsApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import {
  accountTypeField,
  type PayoutAccountRequest,
  payoutAccountRequestSchema,
} from '../../utils/domain/schemas/payouts';
import { accountTypeName, describeAccount } from '../../utils/format/payoutAccount';
import type { ScreenProps } from '../routes';
import { DiscardGuard } from '../shared/DiscardGuard';
import { SubmitButton } from '../shared/SubmitButton';
import { useSaveOutcome } from '../shared/useSaveOutcome';
import { PayoutsUnderWay } from './PayoutsUnderWay';

type Input = TextFieldProps & { name: FieldPath<PayoutAccountRequest> };

const ACCOUNT_INPUTS: Input[] = [
  {
    name: 'routingNumber',
    label: 'Routing number',
    hint: 'Nine digits, at the bottom left of a check.',
    inputMode: 'numeric',
    autoComplete: 'off',
  },
  { name: 'accountNumber', label: 'Account number', inputMode: 'numeric', autoComplete: 'off' },
];

const HOLDER_INPUTS: Input[] = [
  { name: 'firstName', label: 'First name', autoComplete: 'given-name' },
  { name: 'lastName', label: 'Last name', autoComplete: 'family-name' },
  { name: 'address.street', label: 'Street address', autoComplete: 'address-line1' },
  { name: 'address.city', label: 'City', textContentType: 'addressCity' },
  { name: 'address.state', label: 'State', textContentType: 'addressState', autoCapitalize: 'characters' },
  { name: 'address.postcode', label: 'ZIP code', inputMode: 'numeric', autoComplete: 'postal-code' },
];

const INPUTS = [...ACCOUNT_INPUTS, ...HOLDER_INPUTS];

const ACCOUNT_TYPES = accountTypeField.options.map((value) => ({ value, label: accountTypeName(value) }));

const BLANK: PayoutAccountRequest = {
  routingNumber: '',
  accountNumber: '',
  accountType: 'checking',
  firstName: '',
  lastName: '',
  address: { street: '', city: '', state: '', postcode: '' },
};

export function BankDetailsScreen({ navigation }: ScreenProps<'BankDetails'>): ReactElement {
  const current = useAppSelector(selectUser)?.payoutAccount;
  const isTrial = useAppSelector(selectProgram)?.mode === 'trial';
  const [savePayoutAccount, lastSave] = useSavePayoutAccountMutation();
  const { isSuccess, isLoading } = lastSave;
  const form = useForm({ resolver: zodResolver(payoutAccountRequestSchema), defaultValues: BLANK });
  const { control } = form;
  const tellOutcome = useSaveOutcome(form, 'Bank details');

  const save = form.handleSubmit(async (details) => tellOutcome((await savePayoutAccount(details)).error));
  // Leaving waits for the render in which the guard lets go.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function fieldOf(input: Input): ReactElement {
    const next = INPUTS[INPUTS.indexOf(input) + 1];
    return (
      <FormTextField
        key={input.name}
        control={control}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={next ? () => form.setFocus(next.name) : save}
        {...input}
      />
    );
  }

  const replacing = current ? ` Saving replaces your ${describeAccount(current)}.` : '';
  return (
    <>
      <Screen footer={<SubmitButton control={control} label="Save" onPress={save} />}>
        {isTrial ? (
          <Banner
            title="Trial mode"
            message={`No real money moves. Try routing number 123456780 with any account number.${replacing}`}
          />
        ) : (
          <Banner
            icon="lock"
            message={`Your details go to Airwallex, which makes our payments. We keep only the account's type and last four digits.${replacing}`}
          />
        )}
        {current ? <PayoutsUnderWay /> : null}
        <View style={styles.fields}>
          <Controller
            control={control}
            name="accountType"
            render={({ field: { value, onChange }, fieldState }) => (
              <Field label="Account type" error={fieldState.error?.message}>
                <Choices
                  label="Account type"
                  choices={ACCOUNT_TYPES}
                  value={value}
                  onChange={(type) => isLoading || onChange(type)}
                />
              </Field>
            )}
          />
          {ACCOUNT_INPUTS.map(fieldOf)}
        </View>
        <Section title="Account holder, as your bank knows you">
          <View style={styles.fields}>{HOLDER_INPUTS.map(fieldOf)}</View>
        </Section>
      </Screen>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSuccess} lastSave={lastSave} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
