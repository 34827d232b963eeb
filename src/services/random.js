import { getRandomValues } from 'expo-crypto';

export const randomBytes = (count) => getRandomValues(new Uint8Array(count));
