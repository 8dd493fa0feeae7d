import { CommonActions } from '@react-navigation/native';
import type { SubmissionRef } from '../../../store/api/submissionsApi';
import type { RootNavigation, RootStackParams } from '../../routes';

type Navigation = Pick<RootNavigation, 'dispatch' | 'getState'>;

export type Destination = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

const STEPS: string[] = ['ClaimReceipt', 'ClaimBarcode', 'ClaimDate'] satisfies (keyof RootStackParams)[];
const FINAL_SCREENS: string[] = ['ClaimSubmit', 'NewShelfie'] satisfies (keyof RootStackParams)[];

function replaceRoutes(navigation: Navigation, dropped: string[], added: Destination[]): void {
  const state = navigation.getState();
  const routes = [...state.routes.filter(({ name }) => !dropped.includes(name)), ...added];
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** Closes every entry screen, and opens the given ones in their place. */
export function replaceFlow(navigation: Navigation, ...destinations: Destination[]): void {
  replaceRoutes(navigation, [...STEPS, ...FINAL_SCREENS], destinations);
}

/** Closes every entry screen on the draft's submission. The detail of what that replaced goes too. */
export function showSent(navigation: Navigation, { kind, id }: SubmissionRef): void {
  const detail: Destination = { name: 'SubmissionDetail', params: { kind, id } };
  replaceRoutes(navigation, [...STEPS, ...FINAL_SCREENS, detail.name], [detail]);
}

/** Leaves Review & submit with no step behind it, once those steps no longer apply. */
export function dropSteps(navigation: Navigation): void {
  replaceRoutes(navigation, STEPS, []);
}

/** True on a step that was opened from Review & submit. */
export function isRevising(navigation: Navigation): boolean {
  return navigation.getState().routes.some(({ name }) => FINAL_SCREENS.includes(name));
}
