import { serveTasks } from '../../../platform/workers/serveTasks';
import { convert } from './convert';

serveTasks({ convert });
