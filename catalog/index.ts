import type { TemplateDefinition } from '@form-approval/core';
import { inCategory } from './builders';
import { contracts } from './business/contracts';
import { travel } from './business/travel';
import { employeeSpending } from './finance/employee-spending';
import { purchasing } from './finance/purchasing';
import { timeOff } from './personnel/time-off';
import { workingTime } from './personnel/working-time';

/** The forms that every new company starts with. */
export const catalog: readonly TemplateDefinition[] = [
  ...inCategory('business', travel, contracts),
  ...inCategory('finance', employeeSpending, purchasing),
  ...inCategory('personnel', timeOff, workingTime),
];
