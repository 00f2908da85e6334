import { builderStops } from './builder';
import { confidentialStops } from './confidential';
import { draftsStops } from './drafts';
import { fieldsStops } from './fields';
import { formsStops } from './forms';
import { formulasStops } from './formulas';
import { listsStops } from './lists';
import { monthEndStops } from './month-end';
import { progressStops } from './progress';
import { quickFillingStops } from './quick-filling';
import { routesStops } from './routes';
import { shellStops } from './shell';
import { stepFieldsStops } from './step-fields';

/** Every screen and state of the app, by area. */
export const TOUR = {
  forms: formsStops,
  fields: fieldsStops,
  'quick-filling': quickFillingStops,
  drafts: draftsStops,
  progress: progressStops,
  'step-fields': stepFieldsStops,
  confidential: confidentialStops,
  routes: routesStops,
  builder: builderStops,
  formulas: formulasStops,
  lists: listsStops,
  'month-end': monthEndStops,
  shell: shellStops,
};
