import FileDown from 'lucide-react-native/icons/file-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, IconTile, Row } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';
import { useActions } from '@/store';
import { iconSizes, useTheme } from '@/theme';

/** Saves the account's data as a JSON file and opens the share sheet on it. */
export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { documents } = useAdapters();
  const { exportAccount } = useActions();
  const runAction = useRunAction();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport() {
    const json = JSON.stringify(await exportAccount(), null, 2);
    const document = await documents.saveJson({ fileName: t('settings.export.fileName'), json });
    await documents.shareDocument(document);
  }

  async function runExport() {
    setIsExporting(true);
    await runAction(shareExport());
    setIsExporting(false);
  }

  return (
    <Row
      title={t('settings.export.title')}
      leading={<IconTile icon={FileDown} />}
      trailing={
        isExporting ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          <Icon icon={Share} size={iconSizes.l} color="mutedText" />
        )
      }
      disabled={isExporting}
      aria-busy={isExporting}
      onPress={runExport}
    />
  );
}
