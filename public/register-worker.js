// A file of its own, because the server's content security policy forbids inline scripts.
addEventListener("load", () => {
  // Without the worker (plain HTTP, some private windows) the app still works; it only cannot open offline.
  navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
});
