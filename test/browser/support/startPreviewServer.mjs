import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { preview } from 'vite';

const resolvePath = path => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

/** Builds the page in `rootDirectory` for production, and serves it on a free local port. */
export async function startPreviewServer(rootDirectory, outputName) {
  const configFile = resolvePath('dev/vite.config.mjs');
  const root = resolvePath(rootDirectory);
  const outDir = resolvePath(`build/${outputName}`);
  // A child process, because the build reads and sets NODE_ENV, which Jest's workers inherit.
  execFileSync(
    process.execPath,
    [
      resolvePath('node_modules/vite/bin/vite.js'),
      'build',
      root,
      '--config',
      configFile,
      '--outDir',
      outDir,
    ],
    { env: { ...process.env, NODE_ENV: 'production' }, stdio: 'pipe' },
  );
  const server = await preview({ configFile, root, build: { outDir }, preview: { port: 0 } });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
