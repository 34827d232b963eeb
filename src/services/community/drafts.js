import { storage } from '../storage';
import { newUuid } from '../uuid';
import { createPost, uploadPhoto } from './api';
import { dropPhoto, photoPart } from './photo-file';

const KEY = 'community/draft';

// A send outlives the screen that began it, and the next screen takes up its outcome.
const sends = new Map();

const readDraft = async () => JSON.parse(await storage.getItem(KEY));

/** The id is made once, so that a retry never posts twice. */
const newDraft = (authorId) => ({ id: newUuid(), authorId, text: '', photo: null });

export const isBlank = ({ text, photo }) => !text && !photo;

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
 * Answers the draft that follows one whose post has arrived. It is blank unless the member has
 * edited since an unanswered try: the backend then keeps the first version, and the edit stays here.
 */
export async function settleDraft({ id, authorId, text, photo, photoChanged }, post, uploadedPath) {
  const showsThisPhoto = photo
    ? post.photoPath && post.photoPath === uploadedPath
    : !post.photoPath;
  if (post.text === text.trim() && (!photoChanged || showsThisPhoto)) {
    // Another browser tab may have stored a draft of its own since.
    if ((await readDraft())?.id === id) await discardDraft();
    return newDraft(authorId);
  }
  const edit = { ...newDraft(authorId), text, photo };
  await saveDraft(edit);
  return edit;
}

async function deliver(draft) {
  const { id, text, photo } = draft;
  const { photoPath } = photo ? await uploadPhoto(await photoPart(photo)) : {};
  return settleDraft(draft, await createPost({ id, text: text.trim(), photoPath }), photoPath);
}

/** Answers the next draft, as `settleDraft` does. */
export function sendDraft(draft) {
  const send = deliver(draft).finally(() => sends.delete(draft.authorId));
  sends.set(draft.authorId, send);
  return send;
}

/** The outcome of the member's send that is under way, if there is one. */
export const sendUnderWay = (authorId) => sends.get(authorId);
