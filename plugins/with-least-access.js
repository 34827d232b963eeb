const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// What Expo's template and our libraries' own dependencies ask for, and this app never uses.
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-image-picker, whose system picker hands over the chosen photo without it
  'android.permission.READ_EXTERNAL_STORAGE',
  // expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, for counts on the app's icon
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const { Manifest, Permissions } = AndroidConfig;

// Android's push channel would otherwise call Google at every start, before anyone has signed in.
const withPushOnRequest = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = Manifest.getMainApplicationOrThrow(manifest.modResults);
    const setting = 'firebase_messaging_auto_init_enabled';
    Manifest.addMetaDataItemToMainApplication(application, setting, 'false');
    return manifest;
  });

module.exports = (config) =>
  withPushOnRequest(Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS));
