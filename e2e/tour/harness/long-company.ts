import type { FormRecord } from '@form-approval/core/api';
import { createCompany, type TestCompany } from '../../support/company';
import { publishTemplate, submitForm, type TemplateSketch } from '../../support/forms';
import type { Server } from '../../support/server';

export interface LongCompany extends TestCompany {
  template: { id: string; name: string };
  /** The employee's, and waiting for the manager. */
  record: FormRecord;
}

const NAMES = {
  admin: 'Maximiliane Wolfeschlegelsteinhausenbergerdorff',
  employee: 'María de los Ángeles Fernández-Villaverde y Sotomayor',
  manager: '欧阳晓明（华东区销售与客户服务总监）',
  finance: 'Venkatanarasimharajuvaripeta Subrahmanyam',
};

const TEMPLATE = {
  name: '跨部门固定资产采购及供应商付款申请单 Cross-department fixed asset purchase',
  description: '用于申请采购单价超过五千元的设备、仪器和家具。请附上至少三家供应商的报价，并说明选择理由。',
  fields: [
    {
      key: 'item',
      label: '资产名称、规格型号及主要技术参数',
      type: 'text',
      required: true,
      help: '请与报价单保持一致。',
    },
    { key: 'amount', label: 'Total amount including value-added tax, delivery and installation', type: 'money' },
    {
      key: 'budget',
      label: 'Investitionsgenehmigungsverfahrensnummer',
      type: 'select',
      options: ['已列入本年度部门预算，无需追加', 'Not budgeted, and to be carried over into the next financial year'],
    },
  ],
  route: [
    { name: '直属上级及部门负责人审批', approverType: 'manager', rule: 'any' },
    { name: 'Group financial planning and control', approverType: 'role', approverRef: 'finance', rule: 'any' },
  ],
} satisfies TemplateSketch;

const VALUES = {
  item: '高精度三坐标测量机及配套软件，含安装调试与三年上门保修 CMM-9000-XL-PROFESSIONAL-EDITION-2',
  amount: '98765432.10',
  budget: 'Not budgeted, and to be carried over into the next financial year',
};

export async function createLongCompany(server: Server): Promise<LongCompany> {
  const name = '上海浦东精密仪器制造有限公司 Pudong Precision Instruments Manufacturing';
  const company = await createCompany(server, { name, currency: 'CNY' });
  for (const part of ['admin', 'employee', 'manager', 'finance'] as const) {
    const person = company[part];
    person.name = NAMES[part];
    await company.admin.api.call('PATCH /users/:id', { params: { id: person.id }, body: { name: person.name } });
  }
  const { id } = await publishTemplate(company.admin, TEMPLATE);
  const record = await submitForm(company.employee, { id }, VALUES, { urgent: true });
  return { ...company, template: { id, name: TEMPLATE.name }, record };
}
