// babel-jest, sharing its work between the iOS and Android projects wherever the result is the same.
const babelJest = require('babel-jest');
const dependsOnPlatform = require('./dependsOnPlatform');

// Reanimated is half of all that Babel would read, and the app uses a corner of it.
const LOADED_ON_DEMAND = {
  test: /node_modules.react-native-reanimated/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

// A failure needs exact lines only in our own files.
const PACKAGES = { test: /node_modules/, sourceMaps: false, inputSourceMap: false };

const results = new Map();

exports.createTransformer = (options) => {
  // As in the phones' bundles, classes and async functions then stay as they are written.
  const caller = { ...options.caller, engine: 'hermes' };
  const babel = babelJest.createTransformer({ ...options, caller, overrides: [LOADED_ON_DEMAND, PACKAGES] });
  return {
    ...babel,
    // `npm test` and `npx jest` differ in Jest's configuration, which does not change what Babel makes.
    getCacheKey: (source, file, jestOptions) =>
      babel.getCacheKey(source, file, { ...jestOptions, configString: '' }),
    process(source, file, jestOptions) {
      if (dependsOnPlatform(source)) return babel.process(source, file, jestOptions);
      const key = `${file}\n${source}`;
      if (!results.has(key)) results.set(key, babel.process(source, file, jestOptions));
      return results.get(key);
    },
  };
};
