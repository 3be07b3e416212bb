import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/shared/ErrorState';
import { Screen, ScreenFrame } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { IconButton, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useLanguage } from '@/i18n/useLanguage';
import { useAdapters } from '@/services/AdaptersContext';
import type { SavedDocument } from '@/services/documents/documentService';
import { createThemedStyles, spacing, useTheme } from '@/theme';

import englishGuide from '../../../assets/guide/en.pdf';
import frenchGuide from '../../../assets/guide/fr.pdf';

const GUIDE_ASSETS = { en: englishGuide, fr: frenchGuide };

type GuideState = { status: 'saving' | 'failed' } | { status: 'saved'; document: SavedDocument };

export function UserGuideScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { documents, PdfViewer } = useAdapters();
  const runAction = useRunAction();
  const [guide, setGuide] = useState<GuideState>({ status: 'saving' });
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number } | null>(null);
  const assetModule = GUIDE_ASSETS[useLanguage()];
  const fileName = t('settings.guide.fileName');
  const title = t('settings.guide.title');

  useEffect(() => {
    if (guide.status !== 'saving') return;
    documents.saveBundledPdf({ fileName, assetModule }).then(
      (document) => setGuide({ status: 'saved', document }),
      () => setGuide({ status: 'failed' }),
    );
  }, [guide.status, documents, fileName, assetModule]);

  if (guide.status === 'failed') {
    return (
      <Screen header={<StackHeader title={title} />}>
        <ErrorState
          message={t('settings.guide.failure')}
          onRetry={() => setGuide({ status: 'saving' })}
        />
      </Screen>
    );
  }

  if (guide.status !== 'saved') {
    return (
      <ScreenFrame header={<StackHeader title={title} />}>
        <ActivityIndicator
          size="large"
          color={colors.accent}
          aria-label={t('common.loading')}
          style={styles.viewer}
        />
      </ScreenFrame>
    );
  }

  const shareButton = (
    <IconButton
      icon={Share}
      label={t('settings.guide.share')}
      onPress={() => runAction(documents.shareDocument(guide.document))}
    />
  );
  return (
    <ScreenFrame header={<StackHeader title={title} trailing={shareButton} />}>
      <PdfViewer
        uri={guide.document.uri}
        accessibilityLabel={title}
        style={styles.viewer}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setGuide({ status: 'failed' })}
      />
      <View style={[styles.statusBar, { paddingBottom: insets.bottom + spacing.m }]}>
        <Text variant="caption" color="secondaryText">
          {t('settings.guide.saved')}
        </Text>
        <Text variant="caption" color="secondaryText">
          {position && t('settings.guide.position', position)}
        </Text>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.fill },
  statusBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.l,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.xl,
  },
}));
