// babel-jest, sharing its work between the iOS and Android projects wherever the result is the same.
const babelJest = require('babel-jest');
const dependsOnPlatform = require('./dependsOnPlatform');

// Reanimated is half of all that Babel would read, and the app uses a corner of it.
const LOADED_ON_DEMAND = {
  test: /node_modules.react-native-reanimated/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

const results = new Map();

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer({ ...options, overrides: [LOADED_ON_DEMAND] });
  return {
    ...babel,
    process(source, file, jestOptions) {
      if (dependsOnPlatform(source)) return babel.process(source, file, jestOptions);
      const key = `${file}\n${source}`;
      if (!results.has(key)) results.set(key, babel.process(source, file, jestOptions));
      return results.get(key);
    },
  };
};
