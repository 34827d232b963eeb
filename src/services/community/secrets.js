import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const keyOf = (name) => `community-${name}`;

export const readSecret = (name) => getItemAsync(keyOf(name));
export const keepSecret = (name, value) => setItemAsync(keyOf(name), value);
export const eraseSecret = (name) => deleteItemAsync(keyOf(name));
