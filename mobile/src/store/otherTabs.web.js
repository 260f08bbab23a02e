// Hears another browser tab's writes.
export function onWriteFromOtherTab(key, callback) {
  const listener = (event) => event.key === key && callback();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
