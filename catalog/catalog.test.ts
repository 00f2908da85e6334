import { checkTemplate } from '@form-approval/core';
import { endpoints } from '@form-approval/core/api';
import { expect, test } from 'vitest';
import { catalog } from './index';

test.each(catalog)('$name can be saved and published as it is', (template) => {
  expect(endpoints['PUT /templates/:id'].body.parse(template)).toEqual(template);
  expect(checkTemplate(template)).toEqual({});
});
