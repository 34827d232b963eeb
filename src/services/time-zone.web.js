// A browser's clock follows the system's zone by itself.
export const followSystemZone = () => {};
