const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

/** Compiles a library without Flow types to CommonJS, much faster than Babel. The app's own code goes through Babel, as in Metro. */
module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1').update(`${version}${path}${source}`).digest('hex'),
  process: (source, path) => ({
    code: transformSync(source, {
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: path,
      sourcemap: 'inline',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }).code,
  }),
};
