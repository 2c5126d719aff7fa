/* global BUILD */
// The service worker. The build puts BUILD, its name and file list, above this.
const worker = globalThis;

worker.addEventListener('install', (event) => {
  event.waitUntil(caches.open(BUILD.name).then((cache) => cache.addAll(BUILD.files)));
});

// A new build takes over only once every page of the old one has closed, so none loses its files.
worker.addEventListener('activate', (event) => {
  const dropOld = (names) =>
    Promise.all(names.filter((name) => name !== BUILD.name).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOld)
      .then(() => worker.clients.claim()),
  );
});

worker.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== worker.location.origin || !BUILD.files.includes(pathname)) return;
  event.respondWith(
    caches
      .match(pathname, { cacheName: BUILD.name })
      .then((cached) => cached ?? fetch(event.request)),
  );
});
