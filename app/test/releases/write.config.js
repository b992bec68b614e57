const path = require('node:path');
const { projects, ...shared } = require('../../jest.config');

module.exports = {
  ...shared,
  ...projects[0],
  rootDir: path.join(__dirname, '../..'),
  testMatch: [path.join(__dirname, 'write.js')],
};
