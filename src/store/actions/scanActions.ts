import { AppError } from '@/api/appError';
import type { Message, NewMessage } from '@/api/types';

import { getTimestamp, type ActionContext } from './actionContext';

export function createScanActions({ store, queue, createId }: ActionContext) {
  return {
    async sendMessage(scanId: string, { text = null, preset = null }: Omit<NewMessage, 'id'>) {
      const scan = store.getState().view.scans.scans.find(({ id }) => id === scanId);
      if (!scan) throw new AppError('not_found');
      const message: Message = {
        id: createId(),
        scanId,
        sender: 'owner',
        text,
        preset,
        at: getTimestamp(),
      };
      await queue.enqueue({ type: 'sendMessage', payload: { itemId: scan.itemId, message } });
    },

    /** Marks as read the finder's messages that are on this device, and no later one. */
    async markScanRead(scanId: string) {
      const { scans, conversations } = store.getState().view;
      const scan = scans.scans.find(({ id }) => id === scanId);
      const messages = conversations[scanId]?.messages ?? [];
      const readUntil = messages.filter(({ sender }) => sender === 'finder').at(-1)?.at;
      if (!scan?.unreadCount || !readUntil) return;
      await queue.enqueue({ type: 'markScanRead', payload: { scanId, readUntil } });
    },

    closeConversation: (scanId: string) =>
      queue.enqueue({ type: 'closeConversation', payload: { scanId } }),
  };
}
