import { serveJobs } from '../../../platform/workers/serveTasks';
import { convert } from './convert';

serveJobs({ convert });
