import {defineConfig, runnerImport, type Connect, type Plugin} from 'vite';

const port = Number(process.env.PORT ?? 5170);

// Third-party packages ship their browser variants as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const createProxy = (prefix: string, targetPort: string | undefined) =>
  targetPort && {
    [`${prefix}/`]: {
      target: `http://127.0.0.1:${targetPort}`,
      rewrite: (path: string) => path.slice(prefix.length),
      ws: true,
    },
  };

/** Serves the photos that the demo's sample welds link to. */
async function serveSamplePhotos({middlewares}: {middlewares: Connect.Server}) {
  const {
    module: {drawJointPhotoSvg},
  } = await runnerImport<typeof import('./samples/drawings')>(
    `${import.meta.dirname}/samples/drawings.ts`,
  );
  middlewares.use('/sample-photos', (request, response) => {
    response
      .setHeader('Content-Type', 'image/svg+xml')
      .end(drawJointPhotoSvg(Number(request.url?.slice(1))));
  });
}

const samplePhotos: Plugin = {
  name: 'sample-photos',
  configureServer: serveSamplePhotos,
  configurePreviewServer: serveSamplePhotos,
};

export default defineConfig(({command, mode}) => ({
  root: import.meta.dirname,
  cacheDir: `../.dev-data/vite-${mode}`,
  plugins: [samplePhotos],
  clearScreen: false,
  define: {__DEV__: command === 'serve', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    chunkSizeWarningLimit: 4000,
    // "use client" in libraries has no effect without server rendering.
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
  preview: {port},
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      ...createProxy('/api', process.env.API_PORT),
      ...createProxy('/mailbox', process.env.MAILBOX_PORT),
    },
  },
}));
