import { expect, test } from 'vitest';
import { idField } from './schemas/fields';
import { ID_RANDOM_BYTES, timeOrderedId } from './timeOrderedId';

const allOf = (byte) => new Uint8Array(ID_RANDOM_BYTES).fill(byte);

test("makes the example of RFC 9562's appendix", () => {
  const random = Buffer.from('0cc318c4dc0c0c07398f', 'hex');
  expect(timeOrderedId(1_645_557_742_000, random)).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});

test.each([-5000, 0, Date.UTC(2027, 0, 5), Date.UTC(9999, 0, 1)])('is taken by the server from a clock at %d', (ms) => {
  for (const byte of [0, 255]) expect(idField.safeParse(timeOrderedId(ms, allOf(byte))).success).toBe(true);
});
