// Stops the second tap of a double tap from landing on the screen that the first one opened.
import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 500;

/** Returns true for GUARD_DURATION_MS after `screenKey` changes. */
export function useTapGuard(screenKey: string | boolean): boolean {
  const [settledKey, setSettledKey] = useState(screenKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(screenKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [screenKey]);

  return settledKey !== screenKey;
}
