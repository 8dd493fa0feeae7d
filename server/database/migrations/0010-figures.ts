import { migration } from './migration';

export const figures = migration(() => []);
