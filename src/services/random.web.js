// expo-crypto calls the same function, and would bring its ciphers into the first script.
export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));
