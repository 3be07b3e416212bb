import { zodResolver } from '@hookform/resolvers/zod';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { NewFlight } from '@/api/types';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button, Notice } from '@/components/ui';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsOffline, useServiceInfo } from '@/store';
import { toCalendarDate } from '@/utils/calendarDate';

import { ItemChecklist } from '../ItemChecklist';
import { buildManualLeg, createFlightSearchSchema, createManualLegSchema } from './flightSchemas';
import { FlightSearchFields } from './FlightSearchFields';
import { LookupFailure } from './LookupFailure';
import { LookupResult } from './LookupResult';
import { ManualLegFields } from './ManualLegFields';
import { useFlightLookup } from './useFlightLookup';
import { useSaveFlight } from './useSaveFlight';

const EMPTY_MANUAL_LEG = { depIata: '', arrIata: '', depTime: '', arrTime: '', arrDate: '' };

export function AddFlightScreen({ navigation, route }: RootScreenProps<'AddFlight'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasFlightSource = useServiceInfo()?.hasFlightSource ?? true;
  const saveFlight = useSaveFlight();
  const { lookup, startLookup, clearLookup, selectLeg } = useFlightLookup();
  const [hasChosenManualEntry, setHasChosenManualEntry] = useState(false);
  const [itemIds, setItemIds] = useState(route.params?.itemId ? [route.params.itemId] : []);
  const [isSaving, setIsSaving] = useState(false);
  const searchForm = useForm({
    resolver: zodResolver(createFlightSearchSchema(t)),
    defaultValues: { flightIata: '', date: toCalendarDate(new Date()) },
  });
  const manualForm = useForm({
    resolver: zodResolver(createManualLegSchema(t)),
    defaultValues: EMPTY_MANUAL_LEG,
  });
  const disablePrompt = useUnsavedChangesPrompt(
    [searchForm, manualForm].some(({ formState }) => formState.isDirty),
  );

  const isManual = hasChosenManualEntry || !hasFlightSource;
  const hasDetails = isManual || lookup.status === 'found';
  const idleFailureCode = isOffline && lookup.status === 'idle' ? 'network' : null;
  const failureCode = lookup.status === 'failed' ? lookup.code : idleFailureCode;

  async function saveAndClose(flight: Omit<NewFlight, 'id' | 'itemIds'>) {
    setIsSaving(true);
    if (!(await saveFlight({ ...flight, itemIds }))) return setIsSaving(false);
    disablePrompt();
    navigation.goBack();
  }

  const findFlight = searchForm.handleSubmit((search) => {
    Keyboard.dismiss();
    return startLookup(search);
  });

  const saveManualFlight = searchForm.handleSubmit((search) =>
    manualForm.handleSubmit((values) =>
      saveAndClose({
        ...search,
        leg: buildManualLeg(search.date, values),
        isManual: true,
        fetchedAt: new Date().toISOString(),
      }),
    )(),
  );

  function renderMainButton() {
    const addProps = { label: t('flights.form.save'), isLoading: isSaving };
    if (isManual) return <Button {...addProps} onPress={() => saveManualFlight()} />;
    if (lookup.status !== 'found') {
      return (
        <Button
          icon={Search}
          label={t('flights.form.find')}
          isLoading={lookup.status === 'loading'}
          onPress={() => findFlight()}
        />
      );
    }
    const { flightIata, date, fetchedAt, selectedLeg: leg } = lookup;
    return (
      <Button
        {...addProps}
        disabled={!leg}
        onPress={() => leg && saveAndClose({ flightIata, date, fetchedAt, leg, isManual: false })}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('flights.add')} isModal />} footer={renderMainButton()}>
      <FlightSearchFields
        control={searchForm.control}
        showsGuidance={!hasDetails}
        returnKeyType={isManual ? 'next' : 'search'}
        onChange={clearLookup}
        onSubmit={() => (isManual ? manualForm.setFocus('depIata') : findFlight())}
      />
      {isManual && (
        <>
          <ManualLegFields form={manualForm} />
          <Notice
            message={t(hasFlightSource ? 'flights.form.manualNote' : 'flights.form.noSource')}
            actions={
              hasFlightSource
                ? [
                    {
                      label: t('flights.form.searchInstead'),
                      onPress: () => setHasChosenManualEntry(false),
                    },
                  ]
                : []
            }
          />
        </>
      )}
      {!isManual && failureCode && (
        <LookupFailure code={failureCode} onEnterManually={() => setHasChosenManualEntry(true)} />
      )}
      {!isManual && lookup.status === 'found' && (
        <LookupResult result={lookup} onSelectLeg={selectLeg} />
      )}
      {hasDetails && (
        <ItemChecklist
          selectedIds={itemIds}
          onChange={(itemId, isSelected) =>
            setItemIds(isSelected ? [...itemIds, itemId] : itemIds.filter((id) => id !== itemId))
          }
        />
      )}
    </Screen>
  );
}
