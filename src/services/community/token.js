import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'community-token';

export const readToken = () => getItemAsync(KEY);
export const writeToken = (token) => setItemAsync(KEY, token);
export const eraseToken = () => deleteItemAsync(KEY);
