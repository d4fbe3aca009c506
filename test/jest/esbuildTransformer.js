const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.mjs': 'js' };

/** Much faster than Babel, but it neither strips Flow types nor hoists `jest.mock`. */
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      loader: LOADERS[extname(sourcefile)],
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: true,
      sourcefile,
    });
  },
};
