import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  useAddPasskeyMutation,
  useGetCreationOptionsQuery,
  useGetPasskeySupportQuery,
  useGetRequestOptionsQuery,
  useVerifyPasskeyMutation,
} from '../../../store/api/passkeysApi';
import { toastShown } from '../../../store/appWide/toastSlice';
import { useAppDispatch } from '../../../store/hooks';
import type { Prompted, PromptProblem } from '../../../utils/device/passkeys/passkeyPrompt';
import { createPasskey, getPasskey, passkeyOrigin, preparePasskeys } from '../../../utils/device/passkeys/passkeys';
import { messageOf } from '../../shared/failures';

// A challenge lasts five minutes, and the shopper needs some of those to answer it.
const RENEW_OPTIONS_MS = 120_000;
const OPTIONS_FRESH_MS = 150_000;

const PROBLEMS: Record<PromptProblem, string | undefined> = {
  cancelled: undefined,
  exists: 'This device already has a passkey for your account.',
  absent: 'This device has no passkey for Food Waste Rewards. Sign in with a code, then add one.',
  noProvider: 'This device has nowhere to keep a passkey. Turn on a password manager in its settings, and try again.',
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

type OptionsQuery<Options> = {
  data?: Options;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isError: boolean;
  refetch: () => { unwrap: () => Promise<Options> };
};

function readyOptions<Options>(query: OptionsQuery<Options>): Options | undefined {
  const { data, fulfilledTimeStamp = 0, isFetching, isError } = query;
  return !isFetching && !isError && Date.now() - fulfilledTimeStamp < OPTIONS_FRESH_MS ? data : undefined;
}

/**
 * `prompt` asks the device, and `finish` gives the server its answer. The options are fetched while the button shows,
 * since Safari before 17.4 opens a prompt only within the tap.
 */
function useCeremony<Options, Answer>(
  options: OptionsQuery<Options>,
  prompt: (options: Options) => Promise<Prompted<Answer>>,
  finish: (answer: Answer) => Promise<unknown>,
): Ceremony {
  const [state, setState] = useState<Omit<Ceremony, 'start'>>({ isBusy: false });
  // A second prompt would cancel the first.
  const isRunning = useRef(false);

  async function run(): Promise<string | undefined> {
    const prompted = await prompt(readyOptions(options) ?? (await options.refetch().unwrap()));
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

export function usePasskeySignIn(isOffered: boolean): Ceremony {
  const options = useGetRequestOptionsQuery(undefined, { skip: !isOffered, pollingInterval: RENEW_OPTIONS_MS });
  const [verify] = useVerifyPasskeyMutation();
  return useCeremony(options, getPasskey, (assertion) => verify(assertion).unwrap());
}

export function useAddPasskey(isOffered: boolean): Ceremony {
  const dispatch = useAppDispatch();
  const options = useGetCreationOptionsQuery(undefined, { skip: !isOffered, pollingInterval: RENEW_OPTIONS_MS });
  const [add] = useAddPasskeyMutation();
  return useCeremony(options, createPasskey, async (registration) => {
    await add(registration).unwrap();
    dispatch(toastShown('Passkey added'));
  });
}
