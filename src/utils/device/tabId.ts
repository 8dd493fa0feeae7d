import { newId } from './newId';

/** Tells this copy of the app from the same account's others. */
export const TAB_ID: string = newId();
