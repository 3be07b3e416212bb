import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Claim, Item } from '@/api/types';
import { ErrorState } from '@/components/shared/ErrorState';
import { LoadingState } from '@/components/shared/LoadingState';
import { Screen, ScreenFrame } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button, IconButton, Notice } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useAdapters } from '@/services/AdaptersContext';
import type { SavedDocument } from '@/services/documents/documentService';
import { useActions, usePhotoUri } from '@/store';
import { createThemedStyles, spacing } from '@/theme';

import { useClaimSubject } from '../useClaimSubject';
import { buildClaimSummaryHtml } from './claimSummaryHtml';
import type { ClaimScans } from './useClaimScans';

interface ClaimDocumentProps {
  item: Item;
  claim: Claim;
  scans: ClaimScans;
}

/** Saves the claim's PDF when it mounts, and shows it before the owner shares it. */
export function ClaimDocument({ item, claim, scans }: ClaimDocumentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dates = useDateFormatter();
  const { documents, PdfViewer } = useAdapters();
  const { readPhotoDataUri } = useActions();
  const runAction = useRunAction();
  const subject = useClaimSubject(item);
  const hasLocalPhoto = usePhotoUri(item) !== null;
  const [document, setDocument] = useState<SavedDocument | 'saving' | 'failed'>('saving');
  const title = t('claim.summary.title');

  const savePdf = useEffectEvent(async () => {
    const photoDataUri =
      item.photoId && hasLocalPhoto ? await readPhotoDataUri(item.photoId) : null;
    const html = buildClaimSummaryHtml(t, dates, { ...subject, ...scans, claim, photoDataUri });
    const fileName = t('claim.summary.fileName', {
      date: claim.arrivalDate,
      id: item.id.slice(0, 8),
    });
    return documents.savePdf({ fileName, html });
  });
  useEffect(() => {
    if (document === 'saving') savePdf().then(setDocument, () => setDocument('failed'));
  }, [document]);

  if (typeof document === 'string') {
    return (
      <Screen header={<StackHeader title={title} />}>
        {document === 'saving' ? (
          <LoadingState />
        ) : (
          <ErrorState
            title={t('claim.summary.failedTitle')}
            message={t('claim.summary.failedMessage')}
            onRetry={() => setDocument('saving')}
          />
        )}
      </Screen>
    );
  }

  const printButton = (
    <IconButton
      icon={Printer}
      label={t('claim.summary.print')}
      onPress={() => runAction(documents.printDocument(document))}
    />
  );
  return (
    <ScreenFrame header={<StackHeader title={title} trailing={printButton} />}>
      <PdfViewer
        uri={document.uri}
        accessibilityLabel={title}
        style={styles.viewer}
        onError={() => setDocument('failed')}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.m }]}>
        {scans.isPartial && <Notice tone="warning" message={t('claim.summary.partialNotice')} />}
        <Button
          label={t('claim.summary.share')}
          icon={Share}
          onPress={() => runAction(documents.shareDocument(document))}
        />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.fill },
  footer: { gap: spacing.m, paddingHorizontal: spacing.xl, paddingTop: spacing.m },
}));
