import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { Intro } from '../../components/layout/Intro';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/api/signInApi';
import { toastShown } from '../../store/appWide/toastSlice';
import { useAppDispatch } from '../../store/hooks';
import { awaitCode } from '../../store/session/sessionActions';
import { signInId } from '../../store/session/sessionStorage';
import { withReadableDomain } from '../../utils/domain/account/mailDomain';
import { verifyRequestSchema } from '../../utils/domain/schemas/account';
import { hasCode, messageOf, showFailure } from '../shared/failures';
import { SubmitButton } from '../shared/SubmitButton';

type CodeStepProps = { email: string; isTrial: boolean; onChangeAddress: (startingFrom: string) => void };

export function CodeStep({ email, isTrial, onChangeAddress }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [verifyCode, { error: refusal, isSuccess }] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const form = useForm({ resolver: zodResolver(verifyRequestSchema), defaultValues: { email, code: '' } });
  const [storedId] = useState(signInId);
  const isVerifying = useRef(false);

  const verify = (unlessMoved: boolean): (() => Promise<void>) =>
    form.handleSubmit(async (request) => {
      // A second Enter would start a second sign-in.
      if (isVerifying.current || isSuccess) return;
      isVerifying.current = true;
      const { error } = await verifyCode({ ...request, id: await storedId, unlessMoved });
      isVerifying.current = false;
      if (error) showFailure(form, error);
    });
  const signIn = verify(true);

  async function resend(): Promise<void> {
    const { error } = await requestCode({ email });
    if (error) return form.setError('root', { message: messageOf(error) });
    form.reset();
    await dispatch(awaitCode(email));
    dispatch(toastShown('We sent a new code'));
  }

  if (hasCode(refusal, 'address_changed')) {
    const footer = <Button label="Use the new address" onPress={() => onChangeAddress('')} />;
    return (
      <Screen key="moved" hasHeader={false} footer={footer}>
        <Intro title="Your account has moved" message={messageOf(refusal) ?? ''} />
        <Button label="Start a new account here" variant="plain" onPress={verify(false)} />
      </Screen>
    );
  }
  return (
    <Screen hasHeader={false} footer={<SubmitButton control={form.control} label="Sign in" onPress={signIn} />}>
      <Intro title="Check your e-mail" message={`Enter the six-digit code sent to ${withReadableDomain(email)}.`} />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      {isTrial ? (
        <Banner
          title="Trial mode"
          message="Unless mail has been set up, the code is printed in the terminal where the server runs."
        />
      ) : null}
      <View>
        <Button label="Send a new code" variant="plain" isBusy={isResending} onPress={resend} />
        <Button label="Use a different address" variant="plain" onPress={() => onChangeAddress(email)} />
      </View>
    </Screen>
  );
}
