import { migration } from './migration';

export const reconciliation = migration(() => []);
