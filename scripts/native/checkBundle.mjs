import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runHermesCompiler, runReactNative } from './commands.mjs';
import { findDevelopmentSources } from './findDevelopmentSources.js';

function checkSources(sourceMapPath, entryFile) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // With sources in any other path format, findDevelopmentSources would match nothing.
  if (!sources.includes(resolve(entryFile))) {
    throw new Error(`${sourceMapPath} does not list ${resolve(entryFile)} in its sources`);
  }
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files:\n${developmentSources.join('\n')}`);
  }
}

/** Bundles `entryFile` for release, checks the bundle's sources and compiles it to bytecode. */
export function checkBundle(platform, entryFile, outputDirectory) {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    // Gradle and Xcode also pass hermesc an unminified bundle.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(outputDirectory, 'assets')}`,
  ]);
  checkSources(sourceMapPath, entryFile);
  runHermesCompiler(['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: compiled ${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`);
}
