const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

export const hasGoogle = Boolean(webClientId);

/** Answers nothing if the user cancels. */
export async function googleIdToken() {
  // Loaded on use, because importing it throws in Expo Go.
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  return (await GoogleSignin.signIn()).data?.idToken;
}
