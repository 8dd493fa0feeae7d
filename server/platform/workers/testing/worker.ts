import { serveTasks } from '../serveTasks';
import { testJobs } from './tasks';

serveTasks(process.env.LOAD_FAILURE ? Promise.reject(new Error(process.env.LOAD_FAILURE)) : testJobs);
