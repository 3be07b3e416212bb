import { expect, type Page } from '@playwright/test';

import {
  DEVICE_STORAGE_KEY,
  type DeviceSettings,
  type DeviceState,
  type PreviewControls,
  type SimulatedNotification,
} from '../../../dev/device/types';
import { apiUrl, appUrl } from './environment';
import type { Owner } from './owner';
import { getSessionStorageEntries } from './storedSession';

/** The simulated phone that runs the app in `page`. */
export class Phone {
  constructor(private readonly page: Page) {}

  /** Launches the app for the first time: signed in as `owner`, or signed out without one. */
  async openApp(owner?: Owner, settings: Partial<DeviceSettings> = {}): Promise<void> {
    const deviceState: Partial<DeviceState> = {
      // A banner would cover the header; tests read `deliveredPushes` instead.
      showsNotificationBanners: false,
      appleSubject: crypto.randomUUID(),
      ...(owner && { notificationPermission: 'granted', pushToken: owner.pushToken }),
      ...settings,
    };
    if (owner && deviceState.notificationPermission === 'granted') {
      const token = { pushToken: owner.pushToken, platform: 'ios' };
      await owner.sendRequest('PUT', '/account/push-token', token);
    }
    await this.page.addInitScript(
      ({ origin, markerKey, entries }) => {
        // The script also runs in a document's blob: frame, which has the same origin.
        if (!location.href.startsWith(origin) || localStorage.getItem(markerKey)) return;
        for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
      },
      {
        origin: appUrl,
        markerKey: DEVICE_STORAGE_KEY,
        entries: {
          [DEVICE_STORAGE_KEY]: JSON.stringify(deviceState),
          ...(owner && (await getSessionStorageEntries(owner.session))),
        },
      },
    );
    await this.launchApp();
  }

  /** Kills and relaunches the app, optionally by a tap on `notification`. */
  async restartApp(notification?: SimulatedNotification): Promise<void> {
    await this.page.evaluate(
      (value) => window.revoirPreview.setLaunchNotification(value),
      notification ?? null,
    );
    await this.launchApp();
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.revoirPreview.getState());
  }

  updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((value) => window.revoirPreview.updateSettings(value), settings);
  }

  /** Waits for the app to open an NFC session, then presents a tag or ends it with a failure. */
  async presentTag(tag: Parameters<PreviewControls['presentTag']>[0]): Promise<void> {
    await this.waitForState('an NFC session', (state) => state.isNfcSessionOpen);
    await this.page.evaluate((value) => window.revoirPreview.presentTag(value), tag);
  }

  /** Waits until `pushCount` pushes have arrived, and returns the latest. */
  waitForPush(pushCount = 1): Promise<SimulatedNotification> {
    return this.waitForState(
      `${pushCount} pushes`,
      ({ deliveredPushes }) => deliveredPushes.length >= pushCount && deliveredPushes.at(-1),
    );
  }

  tapNotification(notification: SimulatedNotification): Promise<void> {
    return this.page.evaluate((value) => window.revoirPreview.tapNotification(value), notification);
  }

  /** The latest saved document. Its `content` is the HTML of a PDF, or the text of a JSON file. */
  waitForDocument(): Promise<DeviceState['documents'][number]> {
    return this.waitForState('a document', ({ documents }) => documents.at(-1));
  }

  /** Runs `openPicker`, then answers the photo picker with a file. */
  async choosePhoto(openPicker: () => Promise<void>, file: Buffer): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: file });
  }

  /** Answers the open date (`YYYY-MM-DD`) or time (`HH:mm`) picker. */
  async chooseDateOrTime(value: string): Promise<void> {
    const picker = this.page.locator('dialog.preview-picker');
    await picker.locator('input').fill(value);
    await picker.locator('[type=submit]').click();
  }

  /** `fill` and `press` are typing, and do not count. */
  async countTaps(performSteps: () => Promise<void>): Promise<number> {
    const { tapCount } = await this.getState();
    await performSteps();
    return (await this.getState()).tapCount - tapCount;
  }

  private async launchApp(): Promise<void> {
    await this.page.goto(`${appUrl}/?apiUrl=${apiUrl}`);
    await this.page.waitForFunction(() => window.revoirPreview);
  }

  private async waitForState<Value>(
    description: string,
    selectValue: (state: DeviceState) => Value | false | undefined,
  ): Promise<Value> {
    const getValue = async () => selectValue(await this.getState());
    await expect.poll(getValue, `waiting for ${description}`).toBeTruthy();
    return (await getValue()) as Value;
  }
}
