// esbuild strips types and JSX far faster than Babel does.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source, sourcefile, { transformerConfig }) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.js') ? 'jsx' : 'default',
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
      supported: { 'dynamic-import': false },
      ...transformerConfig,
    }),
};
