import { defineConfig } from 'vite';

// React Native libraries publish their browser builds as *.web.js.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-toast-message publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { moduleTypes },
    },
  };
});
