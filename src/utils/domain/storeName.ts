/** Makes spellings of one store equal: "Trader Joe's" and "TRADER JOES ". */
export function storeKey(storeName: string): string {
  return storeName
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\u02bc/gu, '');
}
