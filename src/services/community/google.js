import { isRunningInExpoGo } from 'expo';

const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Only a browser's pop-up has anything to finish.
export function finishGoogleSignIn() {}

/** Expo Go lacks the native module, and Metro treats a failed require as fatal even inside `try`. */
export const googleObstacle = () =>
  isRunningInExpoGo() ? 'Google sign-in does not work in Expo Go. Use email.' : null;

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
