import {defineConfig, type Plugin} from 'vite';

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
const samplePhotos: Plugin = {
  name: 'sample-photos',
  configureServer(server) {
    server.middlewares.use('/sample-photos', (request, response, next) => {
      server
        .ssrLoadModule('/samples/drawings.ts')
        .then(module => module.drawJointPhotoSvg(Number(request.url?.slice(1))))
        .then(svg =>
          response.setHeader('Content-Type', 'image/svg+xml').end(svg),
        )
        .catch(next);
    });
  },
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
