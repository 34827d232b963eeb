/* global self */
// Passes a tap on a notification to the page. It caches nothing and handles no request.

async function open(data) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow('/today');
  page.postMessage(data);
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});
