import { randomUUID } from 'expo-crypto';
import { storage } from '../storage';
import { createPost, uploadPhoto } from './api';
import { dropPhoto, photoPart } from './photo-file';

const KEY = 'community/draft';

const readDraft = async () => JSON.parse(await storage.getItem(KEY));

/** The id is made once, so that a retry never posts twice. */
const newDraft = (authorId) => ({ id: randomUUID(), authorId, text: '', photo: null });

export async function loadDraft(authorId) {
  const draft = await readDraft().catch(() => null);
  return draft?.authorId === authorId ? draft : newDraft(authorId);
}

export const saveDraft = (draft) => storage.setItem(KEY, JSON.stringify(draft));

export async function discardDraft() {
  const draft = await readDraft();
  await storage.removeItem(KEY);
  if (draft?.photo) dropPhoto(draft.photo);
}

/**
 * Answers the next draft, which is blank unless an unanswered try had arrived after all and the
 * member has edited since. The backend then keeps the first version, and the edit stays here.
 */
export async function sendDraft({ id, authorId, text, photo, photoChanged }) {
  const { photoPath } = photo ? await uploadPhoto(await photoPart(photo)) : {};
  const post = await createPost({ id, text: text.trim(), photoPath });
  const samePhoto = !photoChanged || (post.photoPath ?? null) === (photoPath ?? null);
  if (post.text === text.trim() && samePhoto) {
    // Another browser tab may have stored a draft of its own since.
    if ((await readDraft())?.id === id) await discardDraft();
    return newDraft(authorId);
  }
  const edit = { ...newDraft(authorId), text, photo };
  await saveDraft(edit);
  return edit;
}
