export const conversation = {
  title: 'Conversation',
  finder: 'Finder',
  menu: 'More actions',
  viewItem: 'View item',
  markFound: 'Mark found',
  markedFound: 'Marked as found',
  scanned: 'Tag scanned',
  senders: { finder: 'Finder', owner: 'You' },
  delivery: { sent: 'Sent', pending: 'Waiting to send', rejected: 'Not sent' },
  messagesUnavailable: 'These messages aren’t on this phone yet and couldn’t be loaded.',
  presetHint: 'Sends this reply in the finder’s language',
  empty: {
    title: 'No message yet',
    message: 'You can write first. Quick replies appear in the finder’s own language.',
  },
  composer: {
    label: 'Write a reply',
    send: 'Send',
    hint: 'The finder sees your replies on the tag’s page.',
    counter: '{{length}} of {{maximum}} characters',
    tooLong: 'Too long to send: {{length}} of {{maximum}} characters',
  },
  discardReply: { title: 'Discard this reply?', message: 'The finder has not received it.' },
  close: {
    action: 'Close conversation',
    title: 'Close this conversation?',
    message: 'Neither of you will be able to write again. The messages stay in your history.',
  },
  closed: {
    title: 'Conversation closed',
    message: 'You closed it, or it had no message for 30 days. A later scan starts a new one.',
  },
  deleted: {
    title: 'This scan no longer exists',
    message: 'It was deleted with its item.',
    leave: 'Go back',
  },
} as const;
