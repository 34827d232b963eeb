import { writeTyped } from '../numbers/write';

/** From pushes, newest first, one {postId, text} for each post. */
export function summariseReplies(pushes) {
  return [...new Set(pushes.map(({ postId }) => postId))].map((postId) => {
    const [newest, ...earlier] = pushes.filter((push) => push.postId === postId);
    const more = writeTyped(earlier.length, 'more replies');
    return { postId, text: earlier.length ? `${newest.body} It has ${more}.` : newest.body };
  });
}
