import { presentTag } from '../standIns/nfcStandIn';
import { useDeviceStore } from './deviceStore';
import { DEVICE_CHANGE_EVENT, type PreviewControls } from './types';

export const previewControls: PreviewControls = {
  getState: useDeviceStore.getState,
  updateSettings(settings) {
    useDeviceStore.setState(settings);
    // On a phone these change in the system settings, so the app then returns to the foreground.
    if ('nfc' in settings || 'notificationPermission' in settings || 'hasFindMy' in settings) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  },
  presentTag,
  tapNotification: (tappedNotification) => useDeviceStore.setState({ tappedNotification }),
  setLaunchNotification: (launchNotification) => useDeviceStore.setState({ launchNotification }),
};

export function installPreviewControls(): void {
  window.revoirPreview = previewControls;
  window.parent.dispatchEvent(new Event(DEVICE_CHANGE_EVENT));
  useDeviceStore.subscribe(() => window.parent.dispatchEvent(new Event(DEVICE_CHANGE_EVENT)));
  const countTap = () => useDeviceStore.setState(({ tapCount }) => ({ tapCount: tapCount + 1 }));
  window.addEventListener('pointerdown', countTap, { capture: true });
}
