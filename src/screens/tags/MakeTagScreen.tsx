import CloudOff from 'lucide-react-native/icons/cloud-off';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { IconTile, Notice, Row, RowGroup } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useIsOffline } from '@/store';
import { useTheme } from '@/theme';

import { ItemPill } from './ItemPill';
import { NfcStatus } from './NfcStatus';
import { useTagPrompts } from './useTagPrompts';

const MEDIA = [
  { medium: 'label', icon: QrCode, tone: 'purple' },
  { medium: 'sticker', icon: Nfc, tone: 'info' },
] as const;

type Medium = (typeof MEDIA)[number]['medium'];

export function MakeTagScreen({ route, navigation }: RootScreenProps<'MakeTag'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { issueTagCode, linkTag } = useActions();
  const { confirmReplacement } = useTagPrompts(itemId);
  const [pendingMedium, setPendingMedium] = useState<Medium | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  /** A label's code is linked before it is shown; a sticker's only after it has been written. */
  async function openMedium(medium: Medium) {
    const issuedTag = await issueTagCode();
    if (!navigation.isFocused()) return;
    if (medium === 'sticker') return navigation.replace('WriteSticker', { itemId, issuedTag });
    await linkTag(itemId, issuedTag.tagCode);
    if (navigation.isFocused()) navigation.replace('TagLabel', { itemId });
  }

  async function selectMedium(medium: Medium) {
    if (!(await confirmReplacement())) return;
    setErrorMessage(null);
    setPendingMedium(medium);
    await openMedium(medium).catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setPendingMedium(null);
  }

  return (
    <ItemGate itemId={itemId}>
      {(item) => (
        <Screen header={<StackHeader title={t('tags.make.title')} isModal />}>
          <NfcStatus state="ready" title={t('tags.make.heading')} message={t('tags.make.message')}>
            <ItemPill item={item} />
          </NfcStatus>
          {isOffline && <Notice tone="warning" icon={CloudOff} message={t('tags.make.offline')} />}
          {errorMessage && !isOffline && <Notice tone="danger" message={errorMessage} />}
          <RowGroup leadingSize={40}>
            {MEDIA.map(({ medium, icon, tone }) => (
              <Row
                key={medium}
                title={t(`tags.make.${medium}`)}
                subtitle={t(`tags.make.${medium}Hint`)}
                leading={<IconTile icon={icon} tone={tone} size={40} />}
                trailing={
                  medium === pendingMedium ? (
                    <ActivityIndicator color={colors.accent} aria-hidden />
                  ) : undefined
                }
                disabled={isOffline || pendingMedium !== null}
                onPress={() => selectMedium(medium)}
              />
            ))}
          </RowGroup>
        </Screen>
      )}
    </ItemGate>
  );
}
