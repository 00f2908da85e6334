export { checkColumnNames, checkListItems, columnNamesOf, mergeItems } from './items';
export { ListIndex, type Lists } from './list-index';
export { listIdsOf } from './listed-choices';
export { readListCell } from './read-cells';
export { guessLayout, readRows, type RowLayout } from './read-rows';
export type * from './schema';
