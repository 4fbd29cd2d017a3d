// Runs the steps of a native build that need no platform SDK. Run it with `npm run check:native`.
import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { checkBundle } from './checkBundle.mjs';
import { checkAutolinking, checkCodegen } from './checkLibraries.mjs';

const ENTRY_FILE = 'index.js';

for (const platform of ['android', 'ios']) {
  const outputDirectory = join('build', 'native', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  checkAutolinking(platform);
  checkCodegen(platform, outputDirectory);
  checkBundle(platform, ENTRY_FILE, outputDirectory);
}
