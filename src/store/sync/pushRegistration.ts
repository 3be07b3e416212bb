import { deletePushToken, savePushToken } from '@/api/account';
import type { ApiClient } from '@/api/client';
import type { PushDevice, PushToken } from '@/services/push/pushDevice';
import { createPushGateway } from '@/services/push/pushGateway';
import { coalesceCalls } from '@/utils/concurrency';

/** Keeps the server's push token for this session equal to the device's. */
export function createPushRegistration(device: PushDevice, api: ApiClient, signal: AbortSignal) {
  const gateway = createPushGateway(device, {
    savePushToken: (token) => savePushToken(api, token),
    deletePushToken: () => deletePushToken(api),
  });
  let deviceToken: PushToken | null = null;
  let registeredToken: PushToken | null = null;

  async function reconcileToken() {
    if ((await device.getPermission()) === 'granted') {
      const token = (deviceToken ??= await device.getToken());
      if (signal.aborted || token.pushToken === registeredToken?.pushToken) return;
      await gateway.register(token);
      registeredToken = token;
    } else if (registeredToken) {
      await gateway.unregister(registeredToken);
      deviceToken = registeredToken = null;
    }
  }

  // It fails whenever the phone is offline, and runs again at every refresh.
  const update = coalesceCalls(() => reconcileToken().catch(() => {}));

  const unsubscribe = device.onTokenChange((token) => {
    deviceToken = token;
    void update();
  });
  signal.addEventListener('abort', unsubscribe);

  return { update, onReceive: gateway.onReceive };
}
