import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// `.web.js` selects the libraries' own browser files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// Gesture handler's swipeable row is written with worklets, which Metro would compile through Babel.
const compileWorklets = {
  name: 'compile-worklets',
  transform: {
    filter: { id: /react-native-gesture-handler\/lib\/.*ReanimatedSwipeable\.js$/ },
    handler: async (code, filename) => {
      const options = { filename, configFile: false, plugins: ['react-native-worklets/plugin'] };
      return (await transformAsync(code, options)).code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [compileWorklets],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [compileWorklets] } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: resolvePath('../build/web'), emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
