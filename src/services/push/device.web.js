// A browser has no push channel of its own here, so it collects pushes while it is open.
export const systemDevice = async () => null;

export const releaseSystemDevice = async () => {};
