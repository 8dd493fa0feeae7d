import { getPathFromState, getStateFromPath, type InitialState } from '@react-navigation/native';
import { APP_PATHS } from '../utils/domain/appPaths';
import type { RootStackParams } from './routes';

type Name = keyof RootStackParams;
export type AddressedRoute = { name: Name; params?: Record<string, string> };

/** The first screen of each set. They share the root address, and only one of them exists at a time. */
const ROOTS = ['Welcome', 'ProfileSetup', 'Home'] as const;

type Address = { path: string; parent?: Name };

// An id goes on into the path of a request, so it can hold no slash or dot.
const id = (name: string): string => `:${name}([\\w-]+)`;
// Nor may a word pass for one: the server answers `/review/queue` with something else.
const UUID = ':id([\\da-fA-F-]{36})';
const DRAFT = `/app/drafts/${id('draftId')}`;
const FILTER = ':filter(clean|flagged)?';

const ADDRESSES: Record<Exclude<Name, (typeof ROOTS)[number]>, Address> = {
  Help: { path: '/app/help' },
  History: { path: APP_PATHS.history },
  SubmissionDetail: { path: APP_PATHS.submission(':kind(claim|shelfie)', UUID) },
  ClaimReceipt: { path: `${DRAFT}/receipt` },
  ClaimBarcode: { path: `${DRAFT}/${id('itemId')}/barcode`, parent: 'ClaimReceipt' },
  ClaimDate: { path: `${DRAFT}/${id('itemId')}/date`, parent: 'ClaimBarcode' },
  ClaimSubmit: { path: `${DRAFT}/submit` },
  NewShelfie: { path: `${DRAFT}/shelfie` },
  Wallet: { path: APP_PATHS.wallet },
  BankDetails: { path: `${APP_PATHS.wallet}/bank`, parent: 'Wallet' },
  Settings: { path: APP_PATHS.settings },
  ReviewQueue: { path: `/app/queue/${FILTER}` },
  ReviewDetail: { path: `${APP_PATHS.review(UUID)}/${FILTER}`, parent: 'ReviewQueue' },
  Decisions: { path: '/app/decisions', parent: 'ReviewQueue' },
  Program: { path: '/app/program', parent: 'ReviewQueue' },
  Shopper: { path: `/app/shoppers/${UUID}`, parent: 'ReviewQueue' },
};

const CONFIG = { screens: Object.fromEntries(Object.entries(ADDRESSES).map(([name, { path }]) => [name, path])) };

function addressFor(name: string): Address | undefined {
  return (ADDRESSES as Record<string, Address>)[name];
}

/** Null on a first screen, which has no address of its own. */
export function addressOf(state: InitialState): string | null {
  const top = state.routes[state.index ?? state.routes.length - 1];
  return top && addressFor(top.name) ? getPathFromState(state, CONFIG) : null;
}

/** The screen that an address names. Its query is ignored, so that only what a pattern allows becomes a parameter. */
export function routeAt(address: string): AddressedRoute | undefined {
  const [route] = getStateFromPath(address.replace(/\?.*/, ''), CONFIG)?.routes ?? [];
  return route && addressFor(route.name) && ({ name: route.name, params: route.params } as AddressedRoute);
}

/** `route` on top of the screens that lead to it from the first one. */
export function stackTo(route: AddressedRoute | undefined): AddressedRoute[] {
  if (!route) return ROOTS.map((name) => ({ name }));
  const name = addressFor(route.name)?.parent;
  const isOwn = ([param]: [string, string]): boolean => Boolean(name && addressFor(name)?.path.includes(`:${param}(`));
  const params = Object.fromEntries(Object.entries(route.params ?? {}).filter(isOwn));
  return [...stackTo(name && { name, params }), route];
}
