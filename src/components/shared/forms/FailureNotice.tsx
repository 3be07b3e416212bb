import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/api/appError';
import { Notice } from '@/components/ui';

export function FailureNotice({ code }: { code: AppErrorCode | null }) {
  const { t } = useTranslation();
  return code && <Notice tone="danger" message={t(`errors.${code}`)} />;
}
