import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether the text was copied; a browser may refuse. */
export const copyText = (text) => setStringAsync(text).catch(() => false);
