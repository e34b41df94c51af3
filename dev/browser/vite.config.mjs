import {transformAsync} from '@babel/core';
import {defineConfig, transformWithOxc} from 'vite';

const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const define = {global: 'globalThis', __DEV__: 'true'};

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules')
      ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
      : null,
};

// The library ships its worklets uncompiled; on a phone, Metro's Babel pass compiles them.
const workletsPlugin = {
  name: 'draggable-flatlist-worklets',
  transform: async (code, id) => {
    if (!id.includes('react-native-draggable-flatlist')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result.code;
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [jsxInJsPlugin],
  define,
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions},
      plugins: [workletsPlugin],
    },
  },
  server: {host: '127.0.0.1'},
});
