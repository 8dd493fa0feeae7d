import { z } from 'zod';
import { userSchema } from './account';
import { programSchema } from './program';
import { submissionRowSchema } from './submissions';

export const homeSchema = z.object({
  user: userSchema,
  program: programSchema,
  latest: z.array(submissionRowSchema),
  /** True while the budget has no room for another submission of the smallest usual size, a Shelfie. */
  budgetSpent: z.boolean(),
});

export type Home = z.infer<typeof homeSchema>;
