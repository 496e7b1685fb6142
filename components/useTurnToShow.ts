import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export const HANDOVER_MS = 80;

let sheetsOpen = 0;

/** iOS drops a modal that is presented while another is being dismissed, so one that replaces another waits. */
export function useTurnToShow() {
  const [isTurn, setTurn] = useState(Platform.OS !== 'ios' || sheetsOpen === 0);

  useEffect(() => {
    sheetsOpen++;
    const timer = isTurn
      ? undefined
      : setTimeout(() => setTurn(true), HANDOVER_MS);
    return () => {
      sheetsOpen--;
      clearTimeout(timer);
    };
  }, [isTurn]);

  return isTurn;
}
