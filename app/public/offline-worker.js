// Lets the browser app open with no signal. It keeps the app's own files only, never anybody's data.
// The build puts `self.BUILD = {name, files}` above this line.
const { name } = self.BUILD;
const forDriver = new URLSearchParams(self.location.search).get('role') === 'driver';
const files = self.BUILD.files.filter((file) => !(forDriver && file.includes('/dispatcherScreens-')));
const PAGE = 'index.html';
const PATIENCE_MS = 5_000;

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(name)
      .then((cache) => cache.addAll(files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((other) => other !== name).map((other) => caches.delete(other)));
  // The page of a first visit is claimed too: it may lose its signal before it first needs the scanner.
  event.waitUntil(Promise.all([caches.keys().then(dropOlder), self.clients.claim()]));
});

/** The server's page while it answers, so that an upgrade shows at once; a proxy's error page is no answer. */
async function newestPage(request) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const fresh = await Promise.race([fetch(request).catch(() => null), tooSlow]);
  if (fresh?.headers.has('x-dispatch-time') || fresh?.type === 'opaqueredirect') return fresh;
  return (await caches.match(PAGE, { ignoreVary: true })) ?? fresh ?? Response.error();
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  if (request.mode === 'navigate') event.respondWith(newestPage(request));
  else event.respondWith(caches.match(request, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
});
