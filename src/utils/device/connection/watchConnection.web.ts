// In Chrome, NetInfo listens for changes in connection quality and not for these two events.
const EVENTS = ['online', 'offline'];

export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  for (const event of EVENTS) window.addEventListener(event, report);
  report();
  return () => {
    for (const event of EVENTS) window.removeEventListener(event, report);
  };
}
