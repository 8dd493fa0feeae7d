// A phone app has every screen installed.
export { ReviewDetailScreen, ReviewQueueScreen } from './staffScreens';
