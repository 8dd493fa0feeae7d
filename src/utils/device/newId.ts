import { getRandomValues } from 'expo-crypto';
import { ID_RANDOM_BYTES, timeOrderedId } from '../domain/timeOrderedId';

/** Browsers offer `randomUUID` only over HTTPS, which a trial on a home network lacks. */
export function newId(): string {
  return timeOrderedId(Date.now(), getRandomValues(new Uint8Array(ID_RANDOM_BYTES)));
}
