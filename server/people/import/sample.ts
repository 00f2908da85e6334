/** The byte-order mark makes Excel read it as UTF-8. */
export const SAMPLE_STAFF_LIST = [
  '\ufeffname,email,department,manager,roles,phone,staff number,job title',
  'Sample Manager,manager@example.com,Production,,production,555 0100,E1001,Plant manager',
  'Sample Worker,worker@example.com,Production,manager@example.com,,555 0101,E1002,Welder',
  'Sample Accountant,accountant@example.com,Finance,manager@example.com,"finance, procurement",,E1003,Accountant',
  '',
].join('\r\n');
