import { AuthRequest } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { newUuid } from '../uuid';

const GOOGLE = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };

/** Google sends its pop-up back to Sign in, which hands the answer to the window that opened it. */
export function finishGoogleSignIn() {
  if (window.opener) maybeCompleteAuthSession();
}

export const googleObstacle = () => null;

/** Answers nothing if the user cancels. */
export async function googleIdToken(clientId) {
  const request = new AuthRequest({
    clientId,
    redirectUri: `${window.location.origin}/community`,
    responseType: 'id_token',
    scopes: ['openid', 'profile'],
    prompt: 'select_account',
    usePKCE: false,
    extraParams: { nonce: newUuid() },
  });
  const { params, error } = await request.promptAsync(GOOGLE);
  if (error && error.code !== 'access_denied') throw error;
  return params?.id_token;
}
