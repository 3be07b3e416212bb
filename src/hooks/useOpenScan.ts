import { StackActions, useNavigation } from '@react-navigation/native';

import type { Scan } from '@/api/types';
import type { TabParamList } from '@/navigation/routes';
import { isLocated } from '@/utils/scanLocation';

/** Navigation to scans, from a tab or from a screen above the tabs. */
export function useOpenScan() {
  const navigation = useNavigation();

  const openScansTab = (params: TabParamList['Scans']) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Scans', params }));

  /** A located scan opens its pin; any other opens its conversation. */
  function openScan(scan: Scan) {
    if (isLocated(scan)) openScansTab({ view: 'map', scanId: scan.id });
    else navigation.navigate('Conversation', { scanId: scan.id });
  }

  return { openScan, openScansTab };
}
