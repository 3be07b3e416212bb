import { useEffect } from 'react';

import { App } from '@/App';

import { configuration } from '../configuration';
import { installPreviewControls } from '../device/previewControls';
import { standInAdapters } from '../standIns/standInAdapters';
import { NotificationBanner } from './NotificationBanner';
import { SystemBars } from './SystemBars';
import './phone.css';

/** The app, under what a phone's system draws over it. */
export function PhoneScreen() {
  useEffect(installPreviewControls, []);
  return (
    <>
      <App adapters={standInAdapters} configuration={configuration} />
      <SystemBars />
      <NotificationBanner />
    </>
  );
}
