import { useTranslation } from 'react-i18next';

import type { Claim, Item } from '@/api/types';
import { Button, Card, Notice, Section } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useActions } from '@/store';
import { toCalendarDate } from '@/utils/calendarDate';

import { OptionalDateField } from './OptionalDateField';

export function ReturnDateSection({ item, claim }: { item: Item; claim: Claim }) {
  const { t } = useTranslation();
  const { updateClaim, setItemStatus } = useActions();
  const runAction = useRunAction();
  const today = toCalendarDate(useDateFormatter().now);
  const { arrivalDate, returnedOn } = claim;
  const isLost = item.status === 'lost';

  return (
    <Section title={t('claim.return.title')}>
      {!returnedOn && !isLost && <Notice tone="warning" message={t('claim.return.missing')} />}
      <Card isPadded>
        <OptionalDateField
          label={t('claim.return.label')}
          placeholder={t('claim.return.placeholder')}
          hint={t('claim.return.hint')}
          value={returnedOn}
          minimumDate={arrivalDate}
          // The arrival airport can already be a day ahead of the phone.
          maximumDate={today < arrivalDate ? arrivalDate : today}
          onChange={(date) => runAction(updateClaim(item.id, { returnedOn: date }))}
        />
        {returnedOn && isLost && (
          <Button
            label={t('conversation.markFound')}
            variant="tinted"
            shape="compact"
            onPress={() =>
              runAction(setItemStatus(item.id, 'found'), t('conversation.markedFound'))
            }
          />
        )}
      </Card>
    </Section>
  );
}
