const PAGE_SIZE = 20;
const USER = { id: 'member', displayName: 'Member' };
const TOKEN = 'session-token';
const POST_PATH = /^\/posts\/([^/]+)/;

const refuse = (status, code, message) => ({ status, body: { error: { code, message } } });

function pageOf(items, query) {
  const start = Number(query.get('cursor'));
  const end = start + PAGE_SIZE;
  return [items.slice(start, end), end < items.length ? String(end) : null];
}

/**
 * The backend's routes, in memory. `mode` is 'up', 'down', 'slow' (no answer ever comes),
 * 'deaf' (a post is saved, but its answer is lost), 'expired' (401), 'broken' (500) or 'portal'
 * (the network answers with a page of its own).
 * `beforeAnswer(route)` can hold a call back, and `heldTokens` are devices of other members.
 */
export function communityDouble() {
  const double = {
    mode: 'up',
    calls: [],
    posts: [],
    pushes: [],
    devices: [],
    heldTokens: [],
    beforeAnswer() {},
    addPost,
    answer,
  };

  const byMember = (fields) => ({
    authorId: USER.id,
    authorName: USER.displayName,
    createdAt: new Date().toISOString(),
    ...fields,
  });
  const postOf = (id) => double.posts.find((post) => post.id === id);

  function addPost(fields) {
    const reactions = { like: 0, support: 0, insight: 0 };
    const post = byMember({ comments: [], commentCount: 0, reactions, ...fields });
    if (!postOf(post.id)) double.posts.unshift(post);
    return postOf(post.id);
  }

  const ROUTES = {
    'GET /health': () => ({}),
    'POST /auth/email': () => ({ token: TOKEN, user: USER }),
    'POST /auth/google': () => ({ token: TOKEN, user: USER }),
    'POST /auth/sign-out': () => ({}),
    'DELETE /account': () => ({}),
    'POST /devices': ({ body }) => ({ count: double.devices.push(body) }),
    'GET /pushes': ({ query }) => ({
      pushes: query.get('keep') ? double.pushes : double.pushes.splice(0),
    }),
    'POST /pushes/confirm'({ body }) {
      double.pushes = double.pushes.filter(({ id }) => !body.ids.includes(id));
      return {};
    },
    'POST /media': () => ({ photoPath: '/media/photo' }),
    'POST /posts': ({ body }) => addPost(body),
    'GET /posts'({ query }) {
      const [posts, nextCursor] = pageOf(double.posts, query);
      return { posts, nextCursor };
    },
    'GET /posts/:id'({ post, query }) {
      if (!post) return null;
      const [latest, earlierCursor] = pageOf(post.comments.toReversed(), query);
      return { ...post, comments: latest.reverse(), earlierCursor };
    },
    'POST /posts/:id/comments'({ post, body }) {
      if (!post.comments.some(({ id }) => id === body.id)) post.comments.push(byMember(body));
      post.commentCount = post.comments.length;
      return post.comments.at(-1);
    },
    'PUT /posts/:id/reactions'({ post, body: { kind } }) {
      if (post.myReaction) post.reactions[post.myReaction] -= 1;
      if (kind) post.reactions[kind] += 1;
      return Object.assign(post, { myReaction: kind });
    },
  };

  /** Answers {status, body}, or null when the connection fails. */
  async function answer({ method, url, body, authorization }) {
    const { pathname, searchParams: query } = new URL(url);
    const postId = pathname.match(POST_PATH)?.[1];
    const route = `${method} ${pathname.replace(POST_PATH, '/posts/:id')}`;
    double.calls.push({ route, body });
    if (double.mode === 'slow') return new Promise(() => {});
    if (double.mode === 'down') return null;
    if (double.mode === 'portal') return { status: 200, body: '<h1>Guest Wi-Fi</h1>' };
    if (double.mode === 'broken')
      return refuse(500, 'server_error', 'The community server had an error. Try again.');
    await double.beforeAnswer(route);

    const open = /health|email|google/.test(route);
    const signedIn = double.mode !== 'expired' && authorization === `Bearer ${TOKEN}`;
    if (!open && !signedIn) return refuse(401, 'signed_out', 'Sign in to continue.');
    if (route === 'POST /devices' && double.heldTokens.includes(body.token))
      return refuse(403, 'forbidden', 'That device is not yours.');
    const reply = ROUTES[route]?.({ body, query, post: postOf(postId) });
    if (double.mode === 'deaf' && route.startsWith('POST /posts')) return null;
    return reply ? { status: 200, body: reply } : refuse(404, 'not_found', 'That was not found.');
  }

  return double;
}
