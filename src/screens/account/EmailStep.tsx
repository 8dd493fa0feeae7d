import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/forms/FormTextField';
import { Intro } from '../../components/layout/Intro';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import { ProgramLinks } from '../../components/ui/ProgramLinks';
import { Row } from '../../components/ui/Row';
import { useRequestCodeMutation } from '../../store/api/signInApi';
import type { Ending } from '../../store/session/sessionSlice';
import { withReadableDomain } from '../../utils/domain/account/mailDomain';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money/money';
import { programPhase } from '../../utils/domain/programWindow';
import { codeRequestSchema } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { howNearBestBy } from '../../utils/format/help';
import { showFailure } from '../shared/failures';
import { SubmitButton } from '../shared/SubmitButton';
import { useToday } from '../shared/useToday';
import { PasskeySignIn } from './passkeys/PasskeySignIn';

function offerOf({ rewardPercent, rewardCapCents }: Program): { headline: string; detail: string } {
  return { headline: `${rewardPercent}% back`, detail: `up to ${formatCents(rewardCapCents)} an item` };
}

function Terms({ program }: { program: Program }): ReactElement {
  const [start, end] = [formatDate(program.startDate), formatDate(program.endDate)];
  const dates = { upcoming: `Runs from ${start} to ${end}`, open: `Runs until ${end}`, ended: `Ended on ${end}` };
  return (
    <Group>
      <Row icon="clock" title={howNearBestBy(program)} />
      <Row icon="shopping-bag" title="Any grocery store" subtitle="On top of deals and coupons" />
      <Row icon="calendar" title={dates[programPhase(program, useToday())]} />
    </Group>
  );
}

function EndingNote({ reason }: Ending): ReactElement {
  if (!reason) {
    return <Banner tone="amber" title="Please sign in again" message="Your unsent drafts are safe on this device." />;
  }
  if (reason === 'address_changed') {
    const message = 'Sign in with the new one. Your balance and unsent drafts are safe.';
    return <Banner tone="amber" title="Your account has a new address" message={message} />;
  }
  return (
    <Banner
      tone="grey"
      icon="check-circle"
      title="Your account has been deleted"
      message="Signing in with the same address starts a new one."
    />
  );
}

type EmailStepProps = {
  program: Program | null;
  initialEmail: string;
  ending: Ending | null;
  onHasCode: (email: string) => Promise<void>;
  onOpenHelp: () => void;
};

export function EmailStep({ program, initialEmail, ending, onHasCode, onOpenHelp }: EmailStepProps): ReactElement {
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: withReadableDomain(initialEmail) },
  });
  const send = form.handleSubmit(async (request) => {
    const { error } = await requestCode(request);
    if (error) showFailure(form, error);
    else await onHasCode(request.email);
  });
  // A code can arrive though its request seemed to fail, or have been asked for in another browser.
  const enterCode = form.handleSubmit(({ email }) => onHasCode(email));

  const today = useToday();
  const offer = program && programPhase(program, today) !== 'ended' ? offerOf(program) : undefined;
  return (
    <Screen hasHeader={false} footer={<SubmitButton control={form.control} label="Send code" onPress={send} />}>
      <Intro
        title="Food Waste Rewards"
        message="Get paid for buying groceries close to their best-by date, so that less food is thrown away."
        offer={offer}
      />
      {ending ? <EndingNote {...ending} /> : null}
      <View>
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail address"
          hint="We send you a code to sign in or sign up."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={send}
        />
        <Button label="I already have a code" variant="link" onPress={enterCode} />
      </View>
      {/* It comes once the server has answered, and below the form, so that it moves nothing under a thumb. */}
      <PasskeySignIn />
      {program ? <Terms program={program} /> : null}
      {program?.mode === 'trial' ? <Banner title="Trial mode" message="No real money moves." /> : null}
      <ProgramLinks program={program} onOpenHelp={onOpenHelp} />
    </Screen>
  );
}
