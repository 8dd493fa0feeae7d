import { migration } from './migration';

export const reading = migration(() => []);
