const path = require('node:path');
const esbuild = require('esbuild');

const getBuildOptions = ({ previewDirectory, urls }) => ({
  absWorkingDir: __dirname,
  entryPoints: ['index.html', 'index.js'],
  outdir: previewDirectory,
  publicPath: '/',
  bundle: true,
  format: 'esm',
  sourcemap: true,
  logLevel: 'error',
  alias: { 'react-native': 'react-native-web' },
  // Libraries ship their browser implementations as .web.js files.
  resolveExtensions: ['.web.js', '.js', '.json'],
  jsx: 'automatic',
  loader: {
    '.html': 'copy',
    '.js': 'jsx',
    '.png': 'file',
    '.svg': 'file',
    '.ttf': 'file',
  },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
    'process.env.PREVIEW_URLS': JSON.stringify(JSON.stringify(urls)),
  },
});

const buildPreview = settings => esbuild.build(getBuildOptions(settings));

/** Rebuilds the preview whenever a source file changes. Returns the esbuild context. */
const watchPreview = async settings => {
  const context = await esbuild.context(getBuildOptions(settings));
  await context.watch();
  return context;
};

/** Serves the last build, with index.html for any other path. Returns the esbuild context. */
const servePreview = async ({ previewDirectory, bindHost, ports }) => {
  const context = await esbuild.context({ logLevel: 'error' });
  await context.serve({
    host: bindHost,
    port: ports.PREVIEW_PORT,
    servedir: previewDirectory,
    fallback: path.join(previewDirectory, 'index.html'),
  });
  return context;
};

module.exports = { buildPreview, servePreview, watchPreview };
