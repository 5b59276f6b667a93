import path from 'node:path';
import { createLogger, defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createAirplaneModePlugin } from './plugins/airplaneMode.mts';
import { createWorkletsPlugin } from './plugins/worklets.mts';

const previewDirectory = import.meta.dirname;
const pageNames = ['index.html', 'app.html', 'setup.html', 'oauth-callback.html'];

// Closing a page resets its WebSocket, which the proxy would log as an error.
const logger = createLogger('warn');
const logError = logger.error;
logger.error = (message, options) => {
  if (!message.includes('ws proxy')) {
    logError(message, options);
  }
};

export default defineConfig({
  root: previewDirectory,
  base: '/preview/',
  cacheDir: path.join(previewDirectory, '../../node_modules/.vite'),
  clearScreen: false,
  customLogger: logger,
  plugins: [createWorkletsPlugin(), rnw(), createAirplaneModePlugin()],
  resolve: { alias: { '@': path.join(previewDirectory, '../../src') } },
  optimizeDeps: {
    // Each icon is its own entry point, so a new one would otherwise rebuild every dependency.
    exclude: ['lucide-react-native'],
    include: ['react-native-svg'],
    rolldownOptions: { plugins: [createWorkletsPlugin()] },
  },
  build: {
    chunkSizeWarningLimit: 4096,
    rolldownOptions: { input: pageNames.map(name => path.join(previewDirectory, name)) },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    hmr: process.env.PREVIEW_HMR !== 'false',
    // The API and the inbox share the preview's origin, so the backend needs no CORS headers.
    proxy: {
      '/inbox/': {
        target: process.env.INBOX_URL,
        rewrite: requestPath => requestPath.replace('/inbox', ''),
      },
      '^/(?!preview|$)': { target: process.env.API_URL, ws: true },
    },
  },
});
