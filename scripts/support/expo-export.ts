import { createRequire } from 'node:module';
import { join } from 'node:path';
import { succeeds } from './commands';
import { ROOT } from './paths';

const APP = join(ROOT, 'mobile');

/** Bundles the app for the given platforms. Nothing is fetched, and nothing is reported to Expo. */
export async function expoExport(platforms: string[], folder: string, extraArgs: string[] = []): Promise<void> {
  const expo = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
  const args = [expo, 'export', ...platforms.flatMap((name) => ['--platform', name]), '--output-dir', folder];
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', FORCE_COLOR: undefined };
  if (!(await succeeds(process.execPath, [...args, ...extraArgs], { cwd: APP, env }))) {
    throw new Error(`The app did not bundle for ${platforms.join(' and ')}.`);
  }
}
