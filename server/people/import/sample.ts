/** The byte-order mark makes Excel read it as UTF-8. */
export const SAMPLE_STAFF_LIST = [
  '\ufeffname,email,department,manager,roles,phone',
  'Sample Manager,manager@example.com,Production,,production,555 0100',
  'Sample Worker,worker@example.com,Production,manager@example.com,,555 0101',
  'Sample Accountant,accountant@example.com,Finance,manager@example.com,"finance, procurement",',
  '',
].join('\r\n');
