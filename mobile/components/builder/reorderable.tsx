export { DragList as Reorderable } from './drag-list';
