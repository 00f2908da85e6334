import { fileURLToPath } from 'node:url';
import { findImportFaults } from './support/import-order.js';

const faults = await findImportFaults(fileURLToPath(new URL('..', import.meta.url)));
console.log(faults ?? 'Imports run in one direction, with no circles.');
if (faults) process.exitCode = 1;
