import { request } from './client';

const postUrl = (id) => `/posts/${encodeURIComponent(id)}`;
const fetchPage = (url, cursor) =>
  request('get', cursor ? `${url}?cursor=${encodeURIComponent(cursor)}` : url);

export const checkHealth = () => request('get', '/health');
export const fetchFeed = (cursor) => fetchPage('/posts', cursor);
export const fetchPost = (id, cursor) => fetchPage(postUrl(id), cursor);
export const createPost = (post) => request('post', '/posts', post);
export const deletePost = (id) => request('delete', postUrl(id));
export const setReaction = (id, kind) => request('put', `${postUrl(id)}/reactions`, { kind });
export const createComment = (id, comment) => request('post', `${postUrl(id)}/comments`, comment);
export const deleteComment = (id) => request('delete', `/comments/${id}`);
export const report = (subject) => request('post', '/reports', subject);
export const fetchBlocks = () => request('get', '/blocks');
export const unblockMember = (id) => request('delete', `/blocks/${id}`);
export const blockMember = (id) => request('put', `/blocks/${id}`, {});
export const registerDevice = (device) => request('post', '/devices', device);
export const fetchPushes = (token) =>
  request('get', `/pushes?token=${encodeURIComponent(token)}&keep=true`);
export const confirmPushes = (ids) => request('post', '/pushes/confirm', { ids });

export function uploadPhoto(file) {
  const form = new FormData();
  form.append('file', file);
  return request('post', '/media', form, { headers: { 'Content-Type': 'multipart/form-data' } });
}
