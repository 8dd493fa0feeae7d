/** Makes spellings of one store equal: "Trader Joe's" and "TRADER JOES ". */
export function storeKey(storeName: string): string {
  return storeName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\u02bc/gu, '');
}

const KINDS_OF_STORE = /#\s*\d+|\b(?:the|inc|super ?center|super ?market|neighborhood|markets?|stores?|pharmacy)\b/gi;
const SHORTEST_NAME = 3;

export function withoutKindOfStore(storeName: string): string {
  return storeName.replace(KINDS_OF_STORE, '');
}

/** Whether two names may be one store's: "Wal-Mart #1234" and "Walmart Supercenter". */
export function isSameStore(a: string, b: string): boolean {
  const [shorter = '', longer = ''] = [a, b]
    .map((name) => storeKey(withoutKindOfStore(name).replace(/\band\b/gi, '')))
    .sort((x, y) => x.length - y.length);
  return storeKey(a) === storeKey(b) || (shorter.length >= SHORTEST_NAME && longer.includes(shorter));
}
