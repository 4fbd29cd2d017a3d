import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const HERMESC_PATHS_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns stdout. On a non-zero exit status, throws an error that holds stdout and stderr. */
function runCommand(executablePath, args) {
  return execFileSync(executablePath, args, { encoding: 'utf8' });
}

export function runReactNative(args) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}

export function runHermesCompiler(args) {
  const hostPath = HERMESC_PATHS_BY_HOST[process.platform];
  return runCommand(join('node_modules/hermes-compiler/hermesc', hostPath), args);
}
