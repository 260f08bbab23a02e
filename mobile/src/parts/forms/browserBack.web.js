/** The router cannot hold the browser's back button, so this undoes the step first. Returns how to stop. */
export function holdBrowserBack(onHeld) {
  const [state, address] = [window.history.state, window.location.href];
  function hold(event) {
    event.stopImmediatePropagation();
    window.history.pushState(state, '', address);
    onHeld();
  }
  window.addEventListener('popstate', hold, true);
  return () => window.removeEventListener('popstate', hold, true);
}
