import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, loadEnv, type Plugin } from 'vite';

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
const resolvePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, import.meta.url));
const apiPort =
  loadEnv('development', resolvePath('../server'), 'PORT').PORT ?? 4000;

/** Prints the address of the page with the controls, in place of Vite's address of the bare app. */
const previewAddressPlugin: Plugin = {
  name: 'preview-address',
  configureServer(server) {
    server.printUrls = () =>
      server.config.logger.info(
        `Preview: ${server.resolvedUrls?.local[0]}preview.html`,
      );
  },
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [react(), previewAddressPlugin],
  // The preview is a development build also when bundled, so the tests see React's warnings.
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    proxy: {
      '/api/': {
        target: `http://localhost:${apiPort}`,
        rewrite: path => path.slice('/api'.length),
        headers: { 'X-Forwarded-Prefix': '/api' },
        // A browser cannot open the app's deep links, so they redirect to the preview's own paths.
        configure: proxy =>
          proxy.on('proxyRes', ({ headers }) => {
            if (headers.location) {
              headers.location = headers.location.replace('carchi://', '/');
            }
          }),
      },
    },
  },
  build: {
    rolldownOptions: { input: ['index.html', 'preview.html'].map(resolvePath) },
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});
