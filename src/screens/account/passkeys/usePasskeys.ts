import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  useAddPasskeyMutation,
  useBeginPasskeyMutation,
  useBeginPasskeySignInMutation,
  useGetPasskeySupportQuery,
  useVerifyPasskeyMutation,
} from '../../../store/api/passkeysApi';
import { useAppDispatch } from '../../../store/hooks';
import { toastShown } from '../../../store/toastSlice';
import type { Prompted, PromptProblem } from '../../../utils/device/passkeys/passkeyPrompt';
import { createPasskey, getPasskey, passkeyOrigin, preparePasskeys } from '../../../utils/device/passkeys/passkeys';
import { messageOf } from '../../shared/failures';

const PROBLEMS: Record<PromptProblem, string | undefined> = {
  cancelled: undefined,
  exists: 'This device already has a passkey for your account.',
  absent: 'This device has no passkey for Food Waste Rewards. Sign in with a code, then add one.',
  failed: 'This device could not use a passkey. Check that it has a screen lock, and try again.',
};

/** True only once the server has said that they work at this address, on this kind of device. */
export function useCanUsePasskeys(): boolean {
  const origin = passkeyOrigin();
  const { data } = useGetPasskeySupportQuery(undefined, { skip: !origin });
  const canUse = data?.origin === origin && data.platforms.some((platform) => platform === Platform.OS);
  useEffect(() => {
    if (canUse) preparePasskeys();
  }, [canUse]);
  return canUse;
}

type Ceremony = { start: () => Promise<void>; isBusy: boolean; error?: string };

/** `prompt` asks the server and then the device, and `finish` gives the server the device's answer. */
function useCeremony<Answer>(
  prompt: () => Promise<Prompted<Answer>>,
  finish: (answer: Answer) => Promise<unknown>,
): Ceremony {
  const [state, setState] = useState<Omit<Ceremony, 'start'>>({ isBusy: false });
  // A second prompt would cancel the first.
  const isRunning = useRef(false);

  async function run(): Promise<string | undefined> {
    const prompted = await prompt();
    if ('problem' in prompted) return PROBLEMS[prompted.problem];
    await finish(prompted.answer);
    return undefined;
  }

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    setState({ isBusy: false, error: await run().catch(messageOf) });
    isRunning.current = false;
  }
  return { ...state, start };
}

export function usePasskeySignIn(): Ceremony {
  const [begin] = useBeginPasskeySignInMutation();
  const [verify] = useVerifyPasskeyMutation();
  return useCeremony(
    () => begin().unwrap().then(getPasskey),
    (assertion) => verify(assertion).unwrap(),
  );
}

export function useAddPasskey(): Ceremony {
  const dispatch = useAppDispatch();
  const [begin] = useBeginPasskeyMutation();
  const [add] = useAddPasskeyMutation();
  return useCeremony(
    () => begin().unwrap().then(createPasskey),
    async (registration) => {
      await add(registration).unwrap();
      dispatch(toastShown('Passkey added'));
    },
  );
}
