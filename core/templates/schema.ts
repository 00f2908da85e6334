import { z } from 'zod';
import { scopeSchema } from '../access/schema';
import { checkSchema, conditionSchema, fieldHistorySchema, fieldSchema } from '../forms/schema';
import { LIMITS } from '../limits';
import { id, instant, listUpTo, name, textUpTo } from '../schema-parts';
import { CATEGORIES } from './categories';

export const routeStepSchema = z.object({
  order: z.int(),
  name: textUpTo(LIMITS.nameLength).optional(),
  approverType: z.enum(['user', 'role', 'manager', 'head', 'field']),
  /** A user's id, a role's name or a person field's key. */
  approverRef: z.string().max(100).optional(),
  /** On a manager step, how far up the chain it asks. Without one, the applicant's own manager. */
  level: z.int().min(1).max(LIMITS.managerLevels).optional(),
  rule: z.enum(['any', 'all']),
  when: conditionSchema.optional(),
  /** The role that is asked when the step has nobody else. */
  secondChoice: z.string().trim().toLowerCase().min(1).max(100).optional(),
  /** It opens together with the step before it. */
  alongside: z.boolean().optional(),
  /** It asks nobody who has approved in this round. */
  distinct: z.boolean().optional(),
  /** Whom its approvers may pass it to, or add. Without it, anyone. */
  passTo: z.enum(['anyone', 'holders', 'nobody']).optional(),
  /** The words on its Approve button, such as "Mark paid". */
  verb: textUpTo(LIMITS.verbLength).optional(),
});

/** What an admin writes. */
export const templateDefinitionSchema = z.object({
  name,
  description: textUpTo(LIMITS.textLength).default(''),
  /** Further words that a search finds it by. */
  keywords: listUpTo(textUpTo(LIMITS.keywordLength), LIMITS.keywords, 'search words').optional(),
  /** A MaterialIcons name. Without one, the category's icon is shown. */
  icon: z.string().max(60).optional(),
  category: z.enum(CATEGORIES),
  confidential: z.boolean().default(false),
  fields: listUpTo(fieldSchema, LIMITS.fieldsPerTemplate, 'fields'),
  checks: listUpTo(checkSchema, LIMITS.checksPerTemplate, 'checks').optional(),
  route: listUpTo(routeStepSchema, LIMITS.stepsPerRoute, 'steps'),
  useScope: scopeSchema,
  browseScope: scopeSchema,
  /** Those who may read a form once it is approved, and are told. */
  copyTo: scopeSchema.optional(),
});

export const templateSchema = templateDefinitionSchema.extend({
  id,
  companyId: id,
  /** 0 until first published. */
  version: z.int(),
  status: z.enum(['draft', 'published', 'retired']),
  updatedAt: instant,
  fieldHistory: fieldHistorySchema.optional(),
});

/** A template's working copy, as admins see it. */
export const workingCopySchema = templateSchema.omit({ fieldHistory: true }).extend({
  /** Goes up by 1 with each save, so that a second editor is told of the first. */
  revision: z.int(),
  hasUnpublishedChanges: z.boolean(),
  /** The keys, and `table.column` keys, of published fields that it no longer has. No new field may take one. */
  retiredKeys: z.array(z.string()),
});

export const templateSummarySchema = templateSchema
  .pick({
    id: true,
    name: true,
    description: true,
    keywords: true,
    icon: true,
    category: true,
    version: true,
    status: true,
  })
  .extend({
    /** About how many characters the whole template takes as JSON. */
    size: z.int(),
    /** Only in the list of working copies. */
    hasUnpublishedChanges: z.boolean().optional(),
  });

export type RouteStep = z.infer<typeof routeStepSchema>;
export type TemplateDefinition = z.infer<typeof templateDefinitionSchema>;
export type Template = z.infer<typeof templateSchema>;
export type TemplateSummary = z.infer<typeof templateSummarySchema>;
export type WorkingCopy = z.infer<typeof workingCopySchema>;
