/* global self */
// Passes a tap on a notification, or on its button, to the page. It handles no request.

async function pass(alertData, press) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow('/today');
  page.postMessage({ alertData, press });
  // "Remind me later" should not take the user away from what they are doing.
  return press ? undefined : page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(pass(event.notification.data, event.action));
});
