import { expect, type Page } from '@playwright/test';

import { getHeading, pressButton } from './controls';
import type { Fixtures } from './fixtures';
import { expectItemDetail, openItem, typeTagCode } from './itemSteps';

type Context = Pick<Fixtures, 'phone' | 'createOwner' | 't'> & { page: Page };

/** Links another account's tag while offline, reconnects, and opens the list of rejected changes. */
export async function reviewRejectedLink({ page, phone, createOwner, t }: Context, name: string) {
  const { tagCode } = await (await createOwner()).createTaggedItem();
  const owner = await createOwner();
  await phone.openApp(owner);
  await openItem(page, await owner.createItem({ name }));

  await phone.updateSettings({ network: 'offline' });
  await pressButton(page, t('tags.link.title'));
  await typeTagCode(page, t, tagCode);
  await expectItemDetail(page, name);
  await phone.updateSettings({ network: 'online' });

  await pressButton(page, t('sync.review'));
  await expect(getHeading(page, t('sync.title'))).toBeVisible();
}
