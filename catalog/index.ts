import type { TemplateDefinition } from '@form-approval/core';
import { documents } from './admin/documents';
import { siteAccess } from './admin/site-access';
import { workplace } from './admin/workplace';
import { inCategory } from './builders';
import { contracts } from './business/contracts';
import { marketing } from './business/marketing';
import { projects } from './business/projects';
import { sales } from './business/sales';
import { travel } from './business/travel';
import { unitsPerDollar } from './currency-sizes';
import { afterSales } from './external/after-sales';
import { customerAccounts } from './external/customer-accounts';
import { accounting } from './finance/accounting';
import { budgetsAndAssets } from './finance/budgets-and-assets';
import { employeeSpending } from './finance/employee-spending';
import { purchasing } from './finance/purchasing';
import { accounts } from './information/accounts';
import { equipment } from './information/equipment';
import { systemsAndData } from './information/systems-and-data';
import { career } from './personnel/career';
import { employeeMatters } from './personnel/employee-matters';
import { joiningAndLeaving } from './personnel/joining-and-leaving';
import { timeOff } from './personnel/time-off';
import { workingTime } from './personnel/working-time';
import { ordersAndMaterials } from './production/orders-and-materials';
import { plantAndSafety } from './production/plant-and-safety';
import { quality } from './production/quality';
import { scaleLimits } from './scale-limits';

/** The forms that every new company starts with. Their limits on money are written in US dollars. */
export const catalog: readonly TemplateDefinition[] = [
  ...inCategory('admin', workplace, siteAccess, documents),
  ...inCategory('business', travel, contracts, sales, marketing, projects),
  ...inCategory('finance', employeeSpending, purchasing, budgetsAndAssets, accounting),
  ...inCategory('personnel', timeOff, workingTime, joiningAndLeaving, career, employeeMatters),
  ...inCategory('information', equipment, accounts, systemsAndData),
  ...inCategory('production', ordersAndMaterials, quality, plantAndSafety),
  ...inCategory('external', customerAccounts, afterSales),
];

/** The catalog with limits that suit the currency's size. */
export function catalogIn(currency: string): TemplateDefinition[] {
  const factor = unitsPerDollar(currency);
  return catalog.map((template) => scaleLimits(template, factor));
}
