import { storeKey, withoutKindOfStore } from '../../../src/utils/domain/submissions/storeName';
import { CHAIN_FORMS } from '../reading/receipt/fields/chains';
import { remembering } from './remembering';

/** The stores that count as one, and this spelling's name for them. */
export type StoreGroup = { key: string; name: string };

// A bare number is a branch's only if it is too long to be part of a name such as "Market 32".
const BRANCH = /(?:\b(?:store|str)\.?\s*)?(?:#|\bno\b\.?)\s*\d+|\bstore\s+\d+|[\s-]\d{3,}\s*$/gi;

const CHAINS = new Map(CHAIN_FORMS.map((chain) => [chain.form.toLowerCase(), chain]));

/** Any words may follow a chain's name, as in "Safeway Oakland", unless the name is also a common word. */
function chainOf(name: string): string | undefined {
  const words = name.replace(/^the\s+/i, '').split(/[\s/,(-]+/);
  for (let count = words.length; count > 0; count--) {
    const key = storeKey(words.slice(0, count).join(''));
    const chain = CHAINS.get(key) ?? CHAINS.get(`the${key}`);
    const rest = storeKey(withoutKindOfStore(words.slice(count).join(' ')));
    if (chain && !(chain.isAmbiguous && rest)) return chain.name;
  }
  return undefined;
}

function findGroup(storeName: string): StoreGroup {
  const unnumbered = storeName
    .replace(BRANCH, ' ')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,-]+|[ ,-]+$/g, '');
  const name = chainOf(unnumbered) ?? (storeKey(unnumbered) ? unnumbered : storeName);
  return { key: storeKey(name) || name, name };
}

/**
 * "Safe Way #1234" counts with Safeway. This is for figures alone: duplicates go by `storeKey`, which keeps branches
 * apart.
 */
export const storeGroup: (storeName: string) => StoreGroup = remembering(findGroup);
