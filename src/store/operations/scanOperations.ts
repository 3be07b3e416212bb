import * as scansApi from '@/api/scans';
import type { Message, Scan } from '@/api/types';

import { containsId, replaceById, type UserData } from '../userData';
import { defineOperation } from './operationDefinition';

export const scanOperations = {
  sendMessage: defineOperation<{ itemId: string; message: Message }>({
    // Deleting the item deletes its conversations, so the deletion must wait for the message.
    getTargetKeys: ({ itemId, message }) => [`items/${itemId}/messages/${message.id}`],
    getRelatedKeys: ({ message }) => [`scans/${message.scanId}/conversation`],
    apply(data, { message }) {
      const conversation = data.conversations[message.scanId] ?? {
        lastMessageAt: null,
        messages: [],
      };
      if (containsId(conversation.messages, message.id)) return data;
      const messages = [...conversation.messages, message];
      return {
        ...data,
        conversations: { ...data.conversations, [message.scanId]: { ...conversation, messages } },
      };
    },
    send: ({ api }, { message: { scanId, id, text, preset } }) =>
      scansApi.sendMessage(api, scanId, { id, text, preset }),
    collections: ['scans', 'conversations'],
  }),

  markScanRead: defineOperation<{ scanId: string; readUntil: string }>({
    getTargetKeys: ({ scanId }) => [`scans/${scanId}/read`],
    apply: (data, { scanId, readUntil }) =>
      replaceScan(data, scanId, (scan) => {
        const hasLaterMessage =
          scan.latestMessage !== null && Date.parse(scan.latestMessage.at) > Date.parse(readUntil);
        return hasLaterMessage ? scan : { ...scan, unreadCount: 0 };
      }),
    send: ({ api }, { scanId, readUntil }) => scansApi.markScanRead(api, scanId, readUntil),
    collections: ['scans'],
  }),

  closeConversation: defineOperation<{ scanId: string }>({
    getTargetKeys: ({ scanId }) => [`scans/${scanId}/conversation`],
    apply: (data, { scanId }) => replaceScan(data, scanId, (scan) => ({ ...scan, isClosed: true })),
    send: ({ api }, { scanId }) => scansApi.closeConversation(api, scanId),
    collections: ['scans'],
  }),
};

function replaceScan(data: UserData, scanId: string, update: (scan: Scan) => Scan): UserData {
  return {
    ...data,
    scans: { ...data.scans, scans: replaceById(data.scans.scans, scanId, update) },
  };
}
