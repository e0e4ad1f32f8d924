// Serves the preview. Its only alias is the renderer; stand-ins come in through index.tsx.
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** The navigation and animation libraries ship their own `.web` builds. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Runs the Babel plugin that Reanimated's hooks need, as Metro does on the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    const isAppSource = /\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (!isAppSource || !code.includes('react-native-reanimated')) return null;
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [workletsPlugin],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}));
