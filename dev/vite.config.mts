import path from 'node:path';

import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

import {pdfPrinterPlugin} from './scripts/pdfPrinterPlugin.mts';
import {previewPort, serverPort} from './scripts/settings.mts';

const resolvePath = (relativePath: string) => path.resolve(import.meta.dirname, relativePath);

// `.web.js` selects the libraries' own browser builds. Our source has no platform file for the web.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// react-native-css-interop ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [resolvePath('../src/**'), /react-native-gesture-handler\/.*ReanimatedSwipeable.*\.js$/],
      code: /react-native-(reanimated|gesture-handler)|worklet/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: '/preview/',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [workletsPlugin, pdfPrinterPlugin],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss(resolvePath('../tailwind.config.js'))]}},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  worker: {format: 'es'},
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [workletsPlugin]},
  },
  server: {
    port: previewPort,
    strictPort: true,
    proxy: {'^/(?!preview/|favicon)\\w': {target: `http://127.0.0.1:${serverPort}`, ws: true}},
  },
  preview: {port: previewPort},
  build: {
    outDir: resolvePath('../out/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('device.html')],
      moduleTypes,
      onLog(level, log, handleLog) {
        // Libraries' "use client" directives and CanvasKit's Node branch do not affect the preview.
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE' && !log.message.includes('canvaskit-wasm')) {
          handleLog(level, log);
        }
      },
    },
  },
}));
