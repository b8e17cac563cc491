// Fails when the source map of an exported phone bundle lists a module of dev/, a test or the server.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FORBIDDEN_PATH_PATTERN = /(^|\/)(dev|test|acceptance|e2e|bench|server)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(process.argv[2], '_expo/static/js', platform);
  const modulePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)
    .filter((modulePath) => !modulePath.includes('node_modules'));
  if (!modulePaths.some((modulePath) => modulePath.endsWith('native-services.ts'))) {
    throw new Error(`the ${platform} source map does not list the native adapters`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_PATH_PATTERN.test(modulePath));
  if (forbiddenPaths.length > 0) throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  console.log(`${platform} bundle: ${modulePaths.length} project modules, none from dev/, tests or the server`);
}
