// A browser has no secure store, so tokens stay in this origin's storage.
const keyOf = (name) => `community/${name}`;

export const readSecret = async (name) => localStorage.getItem(keyOf(name));
export const keepSecret = async (name, value) => localStorage.setItem(keyOf(name), value);
export const eraseSecret = async (name) => localStorage.removeItem(keyOf(name));
