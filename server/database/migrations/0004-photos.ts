import { migration } from './migration';

export const photos = migration(() => []);
