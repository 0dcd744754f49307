/** Asks before the browser's own Back, Forward, reload or close, until the returned function is called. */
export function guardBrowserExits(mayLeave: () => Promise<boolean>): () => void {
  const guard = new AbortController();
  const { signal } = guard;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers have no Navigation API, and cannot hold Back.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      const { key } = event.destination;
      void mayLeave().then((leave) => leave && window.navigation.traverseTo(key));
    },
    { signal },
  );
  return () => guard.abort();
}
