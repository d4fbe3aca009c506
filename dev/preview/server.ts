import path from 'node:path';
import type { InlineConfig } from 'vite';
import { EMULATOR_HOST, portOffset, ports } from '../emulators/environment';
import { registerCleanup } from '../processes/lifecycle';

export const PREVIEW_URL = `http://${EMULATOR_HOST}:${ports.preview}`;

const config: InlineConfig = {
  configFile: false,
  root: __dirname,
  logLevel: 'error',
  define: { global: 'globalThis', __DEV__: 'false', PORT_OFFSET: portOffset },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    // `.web.js` selects the libraries' own web builds. The app has no such files.
    extensions: ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'],
  },
  build: {
    outDir: path.resolve(`.cache/preview-${portOffset}`),
    emptyOutDir: true,
    minify: false,
    // The icon library requires this only when Expo's runtime is present, which it never is here.
    rolldownOptions: { external: ['expo-font'] },
  },
  preview: { host: EMULATOR_HOST, port: ports.preview, strictPort: true },
};

/** Serves a build, because Vite's development server cannot parse libraries' Flow sources. */
export async function startPreviewServer({
  shouldWatch = false,
} = {}): Promise<void> {
  const { build, preview } = await import('vite');
  await build(config);
  if (shouldWatch) {
    await build({
      ...config,
      build: { ...config.build, emptyOutDir: false, watch: {} },
    });
  }
  const server = await preview(config);
  registerCleanup(() => server.close());
}
