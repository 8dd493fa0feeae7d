import { serveTasks } from '../serveTasks';
import { testJobs } from './tasks';

const { LOAD_FAILURE, LOAD_BLOCK } = process.env;

if (LOAD_BLOCK) testJobs.block(LOAD_BLOCK);
serveTasks(LOAD_FAILURE ? Promise.reject(new Error(LOAD_FAILURE)) : testJobs);
