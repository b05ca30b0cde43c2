export { glossaryFor, inNameOrder, kitsOf, mayAddKit } from './kits';
export { type Kit, MOST_COLOURS, withKit, withLookOf } from './model';
export { rememberLook, withStartingLook } from './startingLook';
