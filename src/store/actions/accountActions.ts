import * as accountApi from '@/api/account';
import type { AccountPatch } from '@/api/types';

import { getChangedFields, type ActionContext } from './actionContext';

export function createAccountActions({ api, store, queue, synchronizer }: ActionContext) {
  return {
    async updateAccount(values: AccountPatch) {
      const patch = getChangedFields(store.getState().view.account, values);
      if (patch) await queue.enqueue({ type: 'updateAccount', payload: { patch } });
    },

    removeAlertEmail: () => queue.enqueue({ type: 'removeAlertEmail', payload: {} }),

    // The actions below need a connection.

    requestAlertEmail: (email: string) => accountApi.requestAlertEmail(api, email),

    async confirmAlertEmail(code: string) {
      const { alertEmail } = await accountApi.confirmAlertEmail(api, code);
      synchronizer.discardResponsesInFlight(['account']);
      await store.updateSnapshot((data) => ({ ...data, account: { ...data.account, alertEmail } }));
    },

    changePassword: (passwords: { currentPassword: string; password: string }) =>
      accountApi.changePassword(api, passwords),

    exportAccount: () => accountApi.exportAccount(api),
  };
}
