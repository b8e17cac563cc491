const withServerCa = require('./plugins/with-server-ca');

// Adds the build settings of one deployment to app.json. docs/phone.md describes the variables.
module.exports = ({ config }) => {
  const { APP_ID = 'com.example.plantsafety', APPLE_TEAM_ID, GOOGLE_SERVICES_FILE, SERVER_CA_FILE } = process.env;
  const deploymentConfig = {
    ...config,
    ios: { ...config.ios, bundleIdentifier: APP_ID, appleTeamId: APPLE_TEAM_ID },
    android: { ...config.android, package: APP_ID, googleServicesFile: GOOGLE_SERVICES_FILE },
  };
  return SERVER_CA_FILE ? withServerCa(deploymentConfig, { certificatePath: SERVER_CA_FILE }) : deploymentConfig;
};
