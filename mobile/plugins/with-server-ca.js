const { X509Certificate } = require('node:crypto');
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// A network security configuration overrides usesCleartextTraffic, which the debug builds need for Metro.
const CLEARTEXT_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

function formatSecurityConfig(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="@raw/server_ca" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

function writeResources({ projectRoot, platformProjectRoot }, certificatePath) {
  function writeResource(sourceSet, resourcePath, content) {
    const filePath = path.join(platformProjectRoot, 'app/src', sourceSet, 'res', resourcePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }

  // Parsing fails the build for a wrong file, and drops any text around the PEM block, which Android rejects.
  const certificate = new X509Certificate(readFileSync(path.resolve(projectRoot, certificatePath)));
  writeResource('main', 'raw/server_ca.pem', certificate.toString());
  for (const [sourceSet, isCleartextPermitted] of Object.entries(CLEARTEXT_BY_SOURCE_SET)) {
    writeResource(sourceSet, 'xml/network_security_config.xml', formatSecurityConfig(isCleartextPermitted));
  }
}

/** Makes the Android app trust the private CA in `certificatePath`. Apps ignore a CA that the user installs. */
module.exports = function withServerCa(config, { certificatePath }) {
  const configWithResources = withDangerousMod(config, [
    'android',
    (modConfig) => {
      writeResources(modConfig.modRequest, certificatePath);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResources, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return modConfig;
  });
};
