import { serveJobs } from '../workers/serveJobs';
import { convert } from './convert';

serveJobs({ convert });
