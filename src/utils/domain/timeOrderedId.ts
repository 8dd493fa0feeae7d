export const ID_RANDOM_BYTES = 10;

/** A version 7 UUID. It starts with the time, so that new ids go at the end of every index that holds them. */
export function timeOrderedId(nowMs: number, randomBytes: Uint8Array): string {
  const time = Math.max(nowMs, 0).toString(16).padStart(12, '0');
  const rest = Array.from(randomBytes, (byte, index) => {
    const marked = index === 0 ? (byte & 0x0f) | 0x70 : index === 2 ? (byte & 0x3f) | 0x80 : byte;
    return marked.toString(16).padStart(2, '0');
  }).join('');
  return `${time}${rest}`.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
