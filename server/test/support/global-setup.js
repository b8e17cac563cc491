module.exports = async function createTemplateDatabase() {
  // The hook is removed before Jest loads a test file.
  const unregister = require('tsx/cjs/api').register();
  const { createMigratedTemplate } = require('./test-databases.ts');
  unregister();
  await createMigratedTemplate();
};
