// Tests that run on plain Node need only their types stripped, which esbuild does far faster than Babel.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'default',
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};
