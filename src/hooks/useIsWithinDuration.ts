import { useEffect, useState } from 'react';

/** True from the caller's mount until `durationMs` has elapsed. */
export function useIsWithinDuration(durationMs: number): boolean {
  const [isWithinDuration, setIsWithinDuration] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsWithinDuration(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return isWithinDuration;
}
