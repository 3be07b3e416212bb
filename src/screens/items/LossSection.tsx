import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import { sizes } from '@/theme';

/** The details of a loss report, and the airline claim, which can stay open after the `lost` status ends. */
export function LossSection({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: itemId, lastKnownLocation, lostNote, claim } = item;
  const isLost = item.status === 'lost';
  if (!isLost && !claim) return null;

  const openLossDetails = () => navigation.navigate('LossDetails', { itemId });
  return (
    <Section title={t('items.loss.title')}>
      <RowGroup leadingSize={sizes.rowTile}>
        <Row
          title={t(claim ? 'items.loss.openClaim' : 'items.loss.airline')}
          subtitle={t(claim ? 'items.loss.openClaimHint' : 'items.loss.airlineHint')}
          leading={<IconTile icon={PlaneLanding} size={sizes.rowTile} />}
          onPress={() => navigation.navigate('Claim', { itemId })}
        />
        {isLost && !lastKnownLocation && !lostNote && (
          <Row
            title={t('items.loss.addDetails')}
            subtitle={t('items.loss.addDetailsHint')}
            leading={<IconTile icon={NotebookPen} tone="warning" size={sizes.rowTile} />}
            onPress={openLossDetails}
          />
        )}
        {lastKnownLocation && (
          <Row
            title={t('items.loss.lastKnownLocation')}
            subtitle={lastKnownLocation}
            leading={<IconTile icon={MapPin} tone="success" size={sizes.rowTile} />}
            onPress={openLossDetails}
          />
        )}
        {lostNote && (
          <Row
            title={t('items.loss.note')}
            subtitle={lostNote}
            leading={<IconTile icon={NotebookPen} tone="warning" size={sizes.rowTile} />}
            onPress={openLossDetails}
          />
        )}
      </RowGroup>
    </Section>
  );
}
