// What only staff open, which a browser downloads on demand.
export { ReviewDetailScreen } from './ReviewDetailScreen';
export { ReviewQueueScreen } from './ReviewQueueScreen';
