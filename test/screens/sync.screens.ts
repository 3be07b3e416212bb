import { expect, pressButton, pressDialogButton } from '../e2e/support';
import { reviewRejectedLink } from '../e2e/support/rejectedLink';
import { defineScenario, LONG_NAME } from './support/scenario';

defineScenario('rejected changes', async (context) => {
  const { page, t, capture } = context;
  await reviewRejectedLink(context, LONG_NAME);
  await capture('rejected');

  await pressButton(page, t('sync.discard'));
  await pressDialogButton(page, t('sync.discard'));
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();
  await capture('reviewed');
});
