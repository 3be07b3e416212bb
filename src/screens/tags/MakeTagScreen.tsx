import CloudOff from 'lucide-react-native/icons/cloud-off';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import { ItemGate } from '@/components/shared/ItemGate';
import { ItemTile } from '@/components/shared/ItemTile';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { IconTile, Notice, Rings, Row, RowGroup } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTagPrompts } from '@/hooks/useTagPrompts';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions, useIsOffline } from '@/store';
import { sizes, useTheme } from '@/theme';
import { playOutcomeHaptic } from '@/utils/haptics';

const IMAGE_HEIGHT_SHARE = 0.15;

const MEDIA = [
  { medium: 'label', icon: QrCode, tone: 'purple' },
  { medium: 'sticker', icon: Nfc, tone: 'info' },
] as const;

type Medium = (typeof MEDIA)[number]['medium'];

export function MakeTagScreen({ route, navigation }: RootScreenProps<'MakeTag'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const imageSize = Math.round(useWindowDimensions().height * IMAGE_HEIGHT_SHARE);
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
    try {
      await openMedium(medium);
    } catch (error) {
      playOutcomeHaptic('error');
      setErrorMessage(getErrorMessage(error));
    }
    setPendingMedium(null);
  }

  return (
    <ItemGate itemId={itemId}>
      {(item) => (
        <Screen header={<StackHeader title={t('tags.make.title')} isModal />}>
          <EmptyState
            illustration={
              <Rings size={imageSize * 2}>
                <ItemTile item={item} size={imageSize} isRound />
              </Rings>
            }
            title={t('tags.make.heading')}
            message={t('tags.make.message')}
          />
          {isOffline && !errorMessage && (
            <Notice tone="warning" icon={CloudOff} message={t('tags.make.offline')} />
          )}
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <RowGroup leadingSize={sizes.rowTile}>
            {MEDIA.map(({ medium, icon, tone }) => (
              <Row
                key={medium}
                title={t(`tags.make.${medium}`)}
                subtitle={t(`tags.make.${medium}Hint`)}
                leading={<IconTile icon={icon} tone={tone} size={sizes.rowTile} />}
                trailing={
                  medium === pendingMedium ? (
                    <ActivityIndicator color={colors.accent} aria-hidden />
                  ) : undefined
                }
                disabled={pendingMedium !== null}
                onPress={() => selectMedium(medium)}
              />
            ))}
          </RowGroup>
        </Screen>
      )}
    </ItemGate>
  );
}
