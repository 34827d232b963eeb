// A phone app is installed whole, its store updates it, and the system never evicts its data.
export const finishUpdate = async () => {};

export const keepOffline = async () => {};

export const keepData = async () => {};
