import { useEffect, useEffectEvent } from 'react';

const POLL_INTERVAL_MS = 1000;

export function usePolling(poll: () => Promise<void>): void {
  // The dev server is unreachable while it starts; the next poll tries again.
  const pollOnce = useEffectEvent(() => poll().catch(console.debug));
  useEffect(() => {
    const timer = setInterval(() => pollOnce(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
