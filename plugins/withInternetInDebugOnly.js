const { existsSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;
const INTERNET = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function allowInternet(manifestPath) {
  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  Permissions.ensurePermission(manifest, INTERNET);
  await Manifest.writeAndroidManifestAsync(manifestPath, manifest);
}

/**
 * Takes the network away in the main manifest. A debug build needs it to reach Metro, so it is
 * given back in the debug manifests, which outrank the main one when Android merges them.
 */
module.exports = function withInternetInDebugOnly(config) {
  return withDangerousMod(Permissions.withBlockedPermissions(config, [INTERNET]), [
    'android',
    async (modConfig) => {
      const sources = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      const manifests = DEBUG_BUILD_TYPES.map((type) =>
        path.join(sources, type, 'AndroidManifest.xml'),
      );
      await Promise.all(manifests.filter(existsSync).map(allowInternet));
      return modConfig;
    },
  ]);
};
