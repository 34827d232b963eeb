// Google's native library cannot load in a browser, where members sign in by email.
export const hasGoogle = false;

export const googleIdToken = async () => null;
