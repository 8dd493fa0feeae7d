/** "on_hold" gives "On hold": a name for a code, even one that only a newer server knows. */
export function inWords(code: string): string {
  return code.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase());
}
