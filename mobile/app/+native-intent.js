// On Android a sign-in's return link also reaches the router, even on a cold start.
import { deliverReturnLink, isReturnLink } from '../src/services/browser';

export function redirectSystemPath({ path, initial }) {
  if (!isReturnLink(path)) return path;
  deliverReturnLink(path, { coldStart: initial });
  // Null stays on the current screen.
  return initial ? '/welcome' : null;
}
