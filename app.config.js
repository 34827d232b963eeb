// Adds to app.json what depends on the operator's own Google accounts. See docs/phones.md.
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Google returns to an iOS app through its client id, written backwards.
const googleSignIn = iosClientId && [
  '@react-native-google-signin/google-signin',
  { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
];

module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  plugins: [...config.plugins, googleSignIn].filter(Boolean),
});
