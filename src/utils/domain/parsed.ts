/** What typed text means, or a sentence that tells the shopper what is wrong with it. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function accepted<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refused(message: string): Parsed<never> {
  return { ok: false, message };
}
