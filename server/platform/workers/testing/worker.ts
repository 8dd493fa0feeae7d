import { serveJobs } from '../serveTasks';
import { testJobs } from './tasks';

serveJobs(process.env.LOAD_FAILURE ? Promise.reject(new Error(process.env.LOAD_FAILURE)) : testJobs);
