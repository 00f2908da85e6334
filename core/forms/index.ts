export * from './amounts';
export * from './changes';
export * from './claims';
export * from './conditions';
export * from './defaults';
export * from './field-history';
export * from './fixed-rows';
export { findMistake, type RulePlace } from './formulas/check-rule';
export type { FormulaContext } from './formulas/context';
export { FieldNames, translateSpan } from './formulas/labels';
export { canParse } from './formulas/parse';
export { withoutStaleRates } from './formulas/rates';
export { sampleFormula } from './formulas/sample';
export type { ResolvedFields } from './formulas/sheet';
export { describeFunction, FUNCTION_NAMES } from './formulas/signatures';
export { takeBasis, type StepTurn } from './formulas/step-turn';
export type { Span } from './formulas/tree';
export * from './kinds';
export { checkFileCount, checkFileSize } from './kinds/attachment';
export { formatDay, isDay } from './kinds/date';
export { countDays, type DateRange } from './kinds/daterange';
export { splitDateTime } from './kinds/datetime';
export {
  quoteIf,
  type DefaultFacts,
  type DefaultSource,
  type DisplayContext,
  type SettingProblems,
} from './kinds/kind';
export type { LocationValue } from './kinds/location';
export { chosenCurrency, offersCurrencies } from './kinds/money';
export { nameOfRelatedForm } from './kinds/record';
export type { Point } from './kinds/signature';
export { textShapeOf } from './kinds/text-shapes';
export * from './move-draft';
export * from './number-edit';
export * from './number-format';
export * from './references';
export * from './resolve';
export type * from './schema';
export * from './step-fields';
export * from './summary';
export * from './typed-numbers';
export * from './validate';
export * from './vocabulary';
