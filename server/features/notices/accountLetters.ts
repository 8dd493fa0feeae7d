import { APP_PATHS } from '../../../src/utils/domain/appPaths';
import { whomToAsk } from '../../../src/utils/domain/wording/moneyWording';
import type { Row } from '../../platform/database/tables';
import { type Addressee, dayOf, type Letter, linkTo, walletLink } from './letters';

export function bankAccountLetter(to: Addressee, { subject: last4, createdAt }: Row<'notices'>): Letter {
  return {
    subject: 'A bank account was added to Food Waste Rewards',
    paragraphs: [
      `On ${dayOf(to, createdAt)}, the bank account ending in ${last4} was set to receive your withdrawals.`,
      'If that was not you, sign in and change it at once.',
      walletLink(to),
    ],
  };
}

export function passkeyLetter(to: Addressee, { subject: name, createdAt }: Row<'notices'>): Letter {
  return {
    subject: 'A passkey was added to Food Waste Rewards',
    paragraphs: [
      `On ${dayOf(to, createdAt)}, the passkey "${name}" was added to your account. It signs in without a code.`,
      'If that was not you, remove it in Settings at once, and check the bank account in your Wallet.',
      linkTo(to, 'Settings', APP_PATHS.settings),
    ],
  };
}

/** Staff's note is for other staff. */
export function suspendedLetter(to: Addressee, { createdAt }: Row<'notices'>): Letter {
  return {
    subject: 'Your account is suspended',
    paragraphs: [
      `On ${dayOf(to, createdAt)}, your account was suspended. You can still sign in, but you cannot submit, withdraw or delete the account for now.`,
      `Your balance is kept, and a withdrawal that has not been sent will wait. To find out more, ask ${whomToAsk(to.program)}.`,
    ],
  };
}

export function restoredLetter(to: Addressee): Letter {
  return {
    subject: 'Your account is no longer suspended',
    paragraphs: ['Its suspension has been lifted, and you can use it as before.', walletLink(to)],
  };
}

export function newAddressLetter(to: Addressee, { createdAt }: Row<'notices'>): Letter {
  return {
    subject: 'Your Food Waste Rewards account has a new address',
    paragraphs: [
      `On ${dayOf(to, createdAt)}, the program's staff moved your account to this address, with its balance and history.`,
      'Sign in with this address from now on. Your devices were signed out, and any passkeys were removed.',
      walletLink(to),
    ],
  };
}

/** That mailbox may be in other hands, so it does not learn the new address. */
export function oldAddressLetter(to: Addressee, { createdAt }: Row<'notices'>, isTaken: boolean): Letter {
  return {
    subject: 'Your Food Waste Rewards account has moved',
    paragraphs: [
      `On ${dayOf(to, createdAt)}, the program's staff moved your account to another address, with its balance and history.`,
      isTaken
        ? 'To reach that account, sign in with that address. This one now signs in to another account.'
        : 'Sign in with that address from now on. This one would start a new, empty account.',
      `If you did not ask for this, tell ${whomToAsk(to.program)} at once.`,
    ],
  };
}
