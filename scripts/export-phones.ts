// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expoExport } from './support/expo-export';
import { ROOT } from './support/paths';

const folder = join(ROOT, 'mobile/dist');
await rm(folder, { recursive: true, force: true });
// Hermes's compiler has no build for Linux on Arm.
await expoExport(['ios', 'android'], folder, ['--no-bytecode']);
