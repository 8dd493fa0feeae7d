import { z } from 'zod';
import { userSchema } from './account';
import { programSchema } from './program';
import { submissionRowSchema } from './submissions';

export const homeSchema = z.object({ user: userSchema, program: programSchema, latest: z.array(submissionRowSchema) });

export type Home = z.infer<typeof homeSchema>;
