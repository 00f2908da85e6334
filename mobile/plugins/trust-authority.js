// Android apps ignore the authorities that a user or a company has installed on the phone. With SERVER_CA_FILE set, this
// builds one into the app, for the server's host alone.
const { copyFile, mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function securityRules(host) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="false">${host}</domain>
    <trust-anchors>
      <certificates src="@raw/server_authority" />
    </trust-anchors>
  </domain-config>
</network-security-config>
`;
}

module.exports = function withTrustedAuthority(config) {
  const authority = process.env.SERVER_CA_FILE;
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!authority) return config;
  if (!server) throw new Error('SERVER_CA_FILE needs EXPO_PUBLIC_SERVER_URL.');

  const withFiles = withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const folder of ['raw', 'xml']) await mkdir(join(resources, folder), { recursive: true });
      await copyFile(authority, join(resources, 'raw/server_authority.pem'));
      await writeFile(join(resources, 'xml/server_trust.xml'), securityRules(new URL(server).hostname));
      return mod;
    },
  ]);
  return withAndroidManifest(withFiles, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/server_trust';
    return mod;
  });
};
