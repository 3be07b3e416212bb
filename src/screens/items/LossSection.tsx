import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { IconTile, Row, RowGroup, Section } from '@/components/ui';

/** The details of a loss report, and the airline claim, which outlasts the `lost` status. */
export function LossSection({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: itemId, lastKnownLocation, lostNote, claim } = item;
  const isLost = item.status === 'lost';
  if (!isLost && !claim) return null;

  const openLossDetails = () => navigation.navigate('LossDetails', { itemId });
  return (
    <Section title={t('items.loss.title')}>
      <RowGroup leadingSize={40}>
        <Row
          title={t(claim ? 'items.loss.openClaim' : 'items.loss.airline')}
          subtitle={t(claim ? 'items.loss.openClaimHint' : 'items.loss.airlineHint')}
          leading={<IconTile icon={PlaneLanding} size={40} />}
          onPress={() => navigation.navigate('Claim', { itemId })}
        />
        {isLost && !lastKnownLocation && !lostNote && (
          <Row
            title={t('items.loss.addDetails')}
            subtitle={t('items.loss.addDetailsHint')}
            leading={<IconTile icon={NotebookPen} tone="warning" size={40} />}
            onPress={openLossDetails}
          />
        )}
        {lastKnownLocation && (
          <Row
            title={t('items.loss.lastKnownLocation')}
            subtitle={lastKnownLocation}
            leading={<IconTile icon={MapPin} tone="success" size={40} />}
            onPress={openLossDetails}
          />
        )}
        {lostNote && (
          <Row
            title={t('items.loss.note')}
            subtitle={lostNote}
            leading={<IconTile icon={NotebookPen} tone="warning" size={40} />}
            onPress={openLossDetails}
          />
        )}
      </RowGroup>
    </Section>
  );
}
