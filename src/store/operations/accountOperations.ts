import * as accountApi from '@/api/account';
import type { AccountPatch } from '@/api/types';

import { defineOperation, getFieldKeys } from './operationDefinition';

export const accountOperations = {
  updateAccount: defineOperation<{ patch: AccountPatch }>({
    getTargetKeys: ({ patch }) => getFieldKeys('account', patch),
    // A share toggle must not be sent before the change of the contact that it reveals.
    getRelatedKeys: () => ['account'],
    apply: (data, { patch }) => ({ ...data, account: { ...data.account, ...patch } }),
    send: ({ api }, { patch }) => accountApi.updateAccount(api, patch),
    collections: ['account'],
  }),

  removeAlertEmail: defineOperation<Record<string, never>>({
    getTargetKeys: () => ['account/alertEmail'],
    apply: (data) => ({ ...data, account: { ...data.account, alertEmail: null } }),
    send: ({ api }) => accountApi.removeAlertEmail(api),
    collections: ['account'],
  }),
};
