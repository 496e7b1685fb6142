import { useDeferredValue } from 'react';

/** False for a screen's first frame. What lies below the fold waits for true, so the screen opens sooner. */
export const useHasOpened = () => useDeferredValue(true, false);
