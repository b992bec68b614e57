// Metro's configuration when iOS and Android are exported together, only to check that they bundle.
const { readFileSync } = require('node:fs');
const Transformer = require('metro/private/DeltaBundler/Transformer').default;
const dependsOnPlatform = require('./dependsOnPlatform');

// Metro would run Babel on each file once for each platform, and has no setting to share the result.
const { transformFile } = Transformer.prototype;
const results = new Map();
Transformer.prototype.transformFile = function (file, options, contents) {
  const shared = /\.[cm]?[jt]sx?$/.test(file) && !contents && !dependsOnPlatform(readFileSync(file, 'utf8'));
  if (!shared) return transformFile.call(this, file, options, contents);
  const key = JSON.stringify([file, { ...options, platform: null }]);
  if (!results.has(key)) results.set(key, transformFile.call(this, file, options));
  return results.get(key);
};

module.exports = require('../../metro.config');
