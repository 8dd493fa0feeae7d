import { migration } from './migration';

export const signIn = migration(() => []);
