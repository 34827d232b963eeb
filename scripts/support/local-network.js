const { apiPortOf } = require('./community');

/**
 * The settings that let a phone use this computer, which has `address` on the local network.
 * Whatever `env` already sets stays as it is.
 */
function openToLocalNetwork(env, address) {
  return {
    HOST: '0.0.0.0',
    // On a phone, loopback is the phone itself.
    EXPO_PUBLIC_API_URL: `http://${address}:${apiPortOf(env)}`,
    // Offline, Expo hides the sign-in that Expo Go on an iPhone insists on.
    EXPO_OFFLINE: '0',
    ...env,
  };
}

/** The address in Expo's QR code, found as Expo finds it. */
async function findLocalAddress(env) {
  // It is loaded late, since `npm start` may only just have installed it.
  const { lanNetwork } = require('lan-network');
  return env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address;
}

module.exports = { findLocalAddress, openToLocalNetwork };
