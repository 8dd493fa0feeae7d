/** What such a statement returns changes when a column is added, so its columns must not be remembered. */
export function returnsEveryColumn(sql: string): boolean {
  return /\*(?!\))/.test(sql);
}
