import { serveJobs } from '../serveJobs';
import { testJobs } from './jobs';

serveJobs(process.env.LOAD_FAILURE ? Promise.reject(new Error(process.env.LOAD_FAILURE)) : testJobs);
