import { useEffect, useState } from 'react';

import { useIsOffline, useIsPending } from '@/store';

const NOTICE_DELAY_MS = 1000;

/**
 * True while a write under `operationKey` is pending offline, or has been pending for `NOTICE_DELAY_MS`.
 * An indicator for a write that succeeds at once would only flash and shift the layout.
 */
export function useIsNoticeablyPending(operationKey: string): boolean {
  const isPending = useIsPending(operationKey);
  const isOffline = useIsOffline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isPending]);

  return isPending && (isOffline || hasDelayElapsed);
}
