import { useEffect, useState } from 'react';

import { useServices } from './useServices';

// Twice a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 500;

/** The clock's time, kept current. Call it in the smallest component that shows a timer. */
export function useTickingTime(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => {
      const time = clock.getNow();
      setNow((previousTime) => (time.getTime() === previousTime.getTime() ? previousTime : time));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
