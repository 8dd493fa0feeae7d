import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, which a trial on a home network lacks. */
export function newId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte, index) => {
    const marked = index === 6 ? (byte & 0x0f) | 0x40 : index === 8 ? (byte & 0x3f) | 0x80 : byte;
    return marked.toString(16).padStart(2, '0');
  }).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
