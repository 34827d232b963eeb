const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Answers nothing if the user cancels. */
export async function googleIdToken(webClientId) {
  // Loaded on use, because importing it throws in Expo Go.
  const { GoogleSignin } = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  // Only the token is needed. Signed out, Google asks again which account to use next time.
  if (data) await GoogleSignin.signOut();
  return data?.idToken;
}
