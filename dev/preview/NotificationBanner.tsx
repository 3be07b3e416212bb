import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useDeviceStore } from '../device/deviceStore';
import { previewControls } from '../device/previewControls';
import type { SimulatedNotification } from '../device/types';
import { receivePushes, subscribeToPushes } from '../standIns/notificationStandIns';
import { usePolling } from './usePolling';

export function NotificationBanner() {
  const [push, setPush] = useState<SimulatedNotification | null>(null);
  const isAllowed = useDeviceStore(
    (state) => state.showsNotificationBanners && state.notificationPermission === 'granted',
  );
  usePolling(receivePushes);
  useEffect(() => (isAllowed ? subscribeToPushes(setPush) : undefined), [isAllowed]);
  if (!push) return null;

  return createPortal(
    <button
      key={`${push.scanId}${push.title}${push.body}`}
      type="button"
      className="system-notification"
      onAnimationEnd={() => setPush(null)}
      onClick={() => {
        setPush(null);
        previewControls.tapNotification(push);
      }}
    >
      <strong>{push.title}</strong>
      {push.body}
    </button>,
    document.body,
  );
}
