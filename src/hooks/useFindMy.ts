import { useEffect, useState } from 'react';

import { useAdapters } from '@/services/AdaptersContext';

import { useRunAction } from './useRunAction';

/** `hasFindMy` is null until the system has responded. */
export function useFindMy() {
  const { systemLinks } = useAdapters();
  const runAction = useRunAction();
  const [hasFindMy, setHasFindMy] = useState<boolean | null>(null);

  useEffect(() => {
    systemLinks.canOpenFindMy().then(setHasFindMy, () => setHasFindMy(false));
  }, [systemLinks]);

  return { hasFindMy, openFindMy: () => runAction(systemLinks.openFindMy()) };
}

export type FindMy = ReturnType<typeof useFindMy>;
