// A phone runs one copy of the app, so nothing else writes to its storage.
export async function claimRevision(revision, write) {
  await write();
  return true;
}

export const onOtherTabWrite = () => () => {};
