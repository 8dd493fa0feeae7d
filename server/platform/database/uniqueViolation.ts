export { isUniqueViolation } from './dialects';
