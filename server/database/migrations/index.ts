import * as firstRelease from './0001-first-release';
import { reconciliation } from './0002-reconciliation';
import { signIn } from './0003-sign-in';
import { photos } from './0004-photos';
import { reading } from './0005-reading';

export const MIGRATIONS = {
  '0001-first-release': firstRelease,
  '0002-reconciliation': reconciliation,
  '0003-sign-in': signIn,
  '0004-photos': photos,
  '0005-reading': reading,
};
