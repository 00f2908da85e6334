// Hermes has these array methods of ES2023. TypeScript's own file for that year would allow `toSorted` too.
interface ReadonlyArray<T> {
  findLast<Found extends T>(predicate: (value: T, index: number) => value is Found): Found | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount: number, ...items: T[]): T[];
  with(index: number, value: T): T[];
}

interface Array<T> {
  findLast: ReadonlyArray<T>['findLast'];
  findLastIndex: ReadonlyArray<T>['findLastIndex'];
  toReversed: ReadonlyArray<T>['toReversed'];
  toSpliced: ReadonlyArray<T>['toSpliced'];
  with: ReadonlyArray<T>['with'];
}
