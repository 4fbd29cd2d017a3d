import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { runReactNative } from './commands.mjs';

// WatermelonDB's Android module is Java over the system SQLite and does not use simdjson.
const IOS_ONLY_LIBRARIES = ['@nozbe/simdjson'];

function readPackageJson(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function hasNativeCode(directory) {
  const hasPodspec = readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));
  return hasPodspec || existsSync(join(directory, 'android'));
}

/** Returns the package.json of each dependency that must be linked on `platform`. */
function listNativeLibraries(platform) {
  return Object.keys(readPackageJson('.').dependencies)
    .filter(name => name !== 'react-native')
    .filter(name => platform === 'ios' || !IOS_ONLY_LIBRARIES.includes(name))
    .map(name => join('node_modules', name))
    .filter(hasNativeCode)
    .map(readPackageJson);
}

export function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(runReactNative(['config', '--platform', platform]));
  if (!project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const libraries = listNativeLibraries(platform);
  for (const { name } of libraries) {
    if (!dependencies[name]?.platforms[platform]) {
      throw new Error(`${name} has native code but is not autolinked on ${platform}`);
    }
  }
  console.log(`${platform}: autolinked ${libraries.length} libraries`);
}

export function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = join(outputDirectory, 'codegen');
  runReactNative(['codegen', '--platform', platform, '--outputPath', codegenDirectory]);

  // Codegen names a directory or a header after each library's specification.
  const generatedNames = readdirSync(codegenDirectory, { recursive: true }).map(path =>
    basename(path, '.h'),
  );
  const libraries = listNativeLibraries(platform).filter(library => library.codegenConfig);
  for (const { name, codegenConfig } of libraries) {
    if (!generatedNames.includes(codegenConfig.name)) {
      throw new Error(`Codegen wrote no ${codegenConfig.name} for ${name} on ${platform}`);
    }
  }
  console.log(`${platform}: generated code for ${libraries.length} libraries`);
}
