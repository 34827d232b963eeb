import { request } from './client';
import { googleIdToken, googleObstacle } from './google';
import { startSession } from './session';

export async function signInWithEmail({ create, displayName, email, password }) {
  const fields = { email, password, ...(create && { create, displayName }) };
  await startSession(await request('post', '/auth/email', fields));
}

export async function signInWithGoogle(acceptRules) {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!clientId) throw new Error('Google sign-in is not set up for this community. Use email.');
  const obstacle = googleObstacle();
  if (obstacle) throw new Error(obstacle);
  if (!(await acceptRules())) return;
  const idToken = await googleIdToken(clientId).catch(() => {
    throw new Error('Google could not sign you in. Try again, or use email.');
  });
  if (idToken) await startSession(await request('post', '/auth/google', { idToken }));
}
