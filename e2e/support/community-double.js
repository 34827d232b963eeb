/** An in-memory backend. Set `mode` to 'up', 'down', 'slow' or 'expired'. */
export async function communityDouble(context) {
  const double = { mode: 'up', calls: 0, posts: [] };
  const user = { id: 'ada', displayName: 'Ada' };

  function answer(request) {
    const { pathname } = new URL(request.url());
    if (pathname === '/auth/email') return { token: 'token', user };
    if (pathname !== '/posts') return { pushes: [] };
    if (request.method() === 'GET') return { posts: double.posts, nextCursor: null };
    double.posts.unshift({
      ...request.postDataJSON(),
      authorId: user.id,
      authorName: user.displayName,
      createdAt: new Date().toISOString(),
      commentCount: 0,
      reactions: { like: 0, support: 0, insight: 0 },
    });
    return double.posts[0];
  }

  await context.route('http://127.0.0.1:8787/**', (route) => {
    double.calls += 1;
    if (double.mode === 'slow') return undefined;
    if (double.mode === 'down') return route.abort();
    if (double.mode === 'expired' && !route.request().url().endsWith('/health')) {
      return route.fulfill({ status: 401, json: { error: { message: 'Sign in again.' } } });
    }
    return route.fulfill({ json: answer(route.request()) });
  });
  return double;
}
