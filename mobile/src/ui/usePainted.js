// Lets a screen paint what matters first on a slow phone.
import { useDeferredValue } from 'react';

/** False for the first paint, and true straight after it. */
export const usePainted = () => useDeferredValue(true, false);
