import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const isWellFormed = (notifications) =>
  notifications?.length > 0 &&
  notifications.length <= 100 &&
  notifications.every(({ tokens, platform }) => Array.isArray(tokens) && platform);

/**
 * A double of gorush in sync mode, after its source at commit 891b453. `errors` maps a device
 * token to the reason that Apple or Google gives, and `beforeAnswer` can hold a request open.
 */
export async function relayDouble(t) {
  const relay = { delivered: [], errors: {}, platforms: [1, 2], down: false, beforeAnswer() {} };

  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    if (relay.down) return response.writeHead(503).end();
    if (request.method !== 'POST' || request.url !== '/api/push')
      return response.writeHead(404).end();
    if (!isWellFormed(notifications)) return response.writeHead(400).end();
    await relay.beforeAnswer();
    const accepted = notifications.filter(({ platform }) => relay.platforms.includes(platform));
    const logs = [];
    for (const notification of accepted) {
      const error = relay.errors[notification.tokens[0]];
      if (error)
        logs.push({ type: 'failed-push', notif_id: notification.notif_id, token: '***', error });
      else relay.delivered.push(notification);
    }
    const counts = accepted.length + accepted.filter(({ topic }) => topic).length;
    response.end(JSON.stringify({ success: 'ok', counts, logs }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}` });
}
