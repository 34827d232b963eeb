import { createRemoteJWKSet, jwtVerify } from 'jose';
import { ApiError } from './errors.js';

const KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const CHECKS = {
  issuer: ['accounts.google.com', 'https://accounts.google.com'],
  algorithms: ['RS256'],
  requiredClaims: ['sub', 'exp'],
};

const KEY_FAILURES = ['ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID', 'ERR_JOSE_GENERIC'];

const unavailable = (status, message) => new ApiError(status, 'google_unavailable', message);
const keysUnreachable = (error) =>
  !/^ERR_J[WO]/.test(error.code) || KEY_FAILURES.includes(error.code);

export function createGoogleVerifier(audience, keys = createRemoteJWKSet(KEYS_URL)) {
  return async (idToken) => {
    if (audience.length === 0)
      throw unavailable(403, 'Google sign-in is not set up. Use your email.');
    try {
      return (await jwtVerify(idToken, keys, { ...CHECKS, audience })).payload;
    } catch (error) {
      if (keysUnreachable(error)) throw unavailable(503, 'Google could not be reached. Try again.');
      throw new ApiError(401, 'wrong_credentials', 'Google sign-in failed. Try again.');
    }
  };
}
