import type { Message, NewMessage } from '@/api/types';

import { getTimestamp, type ActionContext } from './actionContext';

export function createScanActions({ store, queue, createId }: ActionContext) {
  return {
    sendMessage(scanId: string, { text = null, preset = null }: Omit<NewMessage, 'id'>) {
      const message: Message = {
        id: createId(),
        scanId,
        sender: 'owner',
        text,
        preset,
        at: getTimestamp(),
      };
      return queue.enqueue({ type: 'sendMessage', payload: { message } });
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
