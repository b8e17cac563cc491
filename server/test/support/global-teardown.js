module.exports = function removeTestData() {
  // global-setup.js has loaded this module.
  return require('./test-databases.ts').removeTestData();
};
