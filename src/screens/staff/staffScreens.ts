// What only reviewers need. A browser downloads it when one of them first opens a screen of theirs.
export { ReviewDetailScreen } from './desk/ReviewDetailScreen';
export { ProgramScreen } from './program/ProgramScreen';
export { DecisionsScreen } from './queue/DecisionsScreen';
export { ReviewQueueScreen } from './queue/ReviewQueueScreen';
export { ShopperScreen } from './shopper/ShopperScreen';
