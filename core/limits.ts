const MEGABYTE = 1024 ** 2;

export const LIMITS = {
  fieldsPerTemplate: 200,
  optionsPerField: 500,
  stepsPerRoute: 20,
  tableRows: 200,
  tableColumns: 20,
  decimals: 10,
  relatedForms: 200,
  relatedTemplates: 20,
  formulaLength: 1000,
  formulaLevels: 32,
  /** Fields, values and signs in all of a form's rules. Those of a column count once for each row that it may have. */
  formulaPartsPerForm: 250_000,
  /** In one form, the steps of arithmetic whose results have a long denominator, and so are slow. */
  longFractionSteps: 5000,
  conditionsPerGroup: 50,
  checksPerTemplate: 100,
  holidays: 1000,
  nameLength: 200,
  textLength: 2000,
  commentLength: 2000,
  attachmentBytes: 20 * MEGABYTE,
  attachmentsPerField: 10,
  signaturePoints: 10_000,
  jsonBodyBytes: 2 * MEGABYTE,
  pageRows: 100,
  importRows: 50_000,
  importBytes: 10 * MEGABYTE,
  streamsPerUser: 20,
  callsPerMinute: 1200,
} as const;
