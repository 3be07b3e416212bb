import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';

import type { Claim, Flight } from '@/api/types';
import { IconButton, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { sizes } from '@/theme';

import { formatFlight } from './claimFacts';

interface ClaimFileSectionProps {
  itemId: string;
  claim: Claim;
  flight?: Flight;
}

export function ClaimFileSection({ itemId, claim, flight }: ClaimFileSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useDateFormatter();
  const runAction = useRunAction();
  const { fileReference, arrivalDate } = claim;
  const editClaim = () => navigation.navigate('ClaimForm', { itemId });
  const referenceTile = <IconTile icon={Hash} tone="purple" size={sizes.rowTile} />;

  return (
    <Section title={t('claim.file.title')} action={{ label: t('common.edit'), onPress: editClaim }}>
      <RowGroup leadingSize={sizes.rowTile}>
        {fileReference ? (
          <Row
            title={fileReference}
            subtitle={t('claim.facts.fileReference')}
            leading={referenceTile}
            trailing={
              <IconButton
                icon={Copy}
                label={t('claim.file.copyReference')}
                color="link"
                onPress={() => runAction(setStringAsync(fileReference), t('claim.file.copied'))}
              />
            }
          />
        ) : (
          <Row
            title={t('claim.file.addReference')}
            subtitle={t('claim.file.addReferenceHint')}
            leading={referenceTile}
            onPress={editClaim}
          />
        )}
        <Row
          title={flight ? formatFlight(t, flight) : t('claim.form.noFlight')}
          subtitle={t('claim.file.dueOn', { date: formatWeekdayDate(arrivalDate) })}
          leading={<IconTile icon={Plane} size={sizes.rowTile} />}
          onPress={editClaim}
        />
      </RowGroup>
    </Section>
  );
}
