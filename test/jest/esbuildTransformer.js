const { transformSync } = require('esbuild');

/** Compiles server-side tests with the compiler that builds the functions. */
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: true,
      sourcefile,
    });
  },
};
