import { migration } from './migration';

export const passkeys = migration(() => []);
