export const tags = {
  title: 'ID tag',
  forItem: 'For',
  notLinkedYet: 'Not linked until you are online',
  link: {
    title: 'Link ID tag',
    missingHint: 'Without one, a finder can’t reach you',
    prompt: 'Hold the top of your phone against the tag until it vibrates.',
    ready: 'Ready to scan',
    linking: 'Linking the tag',
    linkingHint: 'Checking {{tagCode}} with Revoir.',
    rejected: 'Tag not linked',
    scanAgain: 'Scan again',
    typeCode: 'Type the code instead',
    typeCodeHint: 'It is engraved on the tag',
    scanTag: 'Scan the tag instead',
    scanTagHint: 'Hold your phone against it',
    makeTag: 'No tag? Make your own',
    makeTagHint: 'Print a QR label or use a blank NFC tag',
    saved: 'Tag linked',
    queued: 'The tag will be linked once you are online',
  },
  code: {
    label: 'Tag code',
    hint: 'It starts with AAA and is engraved on the tag.',
    invalid: 'A tag code is AAA- followed by 4 to 8 letters or digits.',
    submit: 'Link this tag',
  },
  nfc: {
    turnOn: 'Open NFC settings',
    cancelled: { title: 'Scan stopped', message: 'Start again when you have the tag at hand.' },
    timeout: {
      title: 'No tag detected',
      message: 'Move the top of your phone slowly over the tag. A thick case can get in the way.',
    },
    connectionFailed: {
      title: 'The tag moved away',
      message: 'Keep your phone still against the tag until it vibrates.',
    },
    disabled: { title: 'NFC is turned off', message: 'Turn it on to use tags with this phone.' },
    unsupported: {
      title: 'This phone has no NFC',
      message: 'It can’t read or write tags. Typed codes and QR labels work on any phone.',
    },
    noUrl: {
      title: 'Nothing to read on this tag',
      message: 'It holds no web address. If it is a blank sticker, make it your own tag.',
    },
    noCode: {
      title: 'This isn’t an ID tag',
      message: 'Its address has no tag code. Try another tag, or type the engraved code.',
    },
    notBlank: {
      title: 'This sticker isn’t blank',
      message: 'It was left as it is. Try again with a blank one.',
    },
    readOnly: {
      title: 'This sticker is locked',
      message: 'It is read-only and can’t be rewritten. Use a blank one.',
    },
    tooSmall: {
      title: 'This sticker is too small',
      message: 'It lacks the memory for the address. Use an NTAG213 or larger.',
    },
    notFormattable: {
      title: 'This sticker can’t be formatted',
      message: 'Your phone can’t write to this kind. Use an NTAG213, 215 or 216.',
    },
    readBackMismatch: {
      title: 'The sticker didn’t pass the check',
      message: 'What was read back differs from what was written. Try again or use another.',
    },
    urlMismatch: {
      title: 'That is another sticker',
      message: 'Nothing was locked. Use the sticker that you just wrote.',
    },
    lockFailed: {
      title: 'The sticker couldn’t be locked',
      message: 'It still works as your tag. Some stickers can’t be locked.',
    },
  },
  released:
    'Tag {{tagCode}} will be released: scanning it will no longer reach you, and anyone can claim it.',
  replace: {
    action: 'Replace tag',
    title: 'Replace the current tag?',
  },
  move: {
    action: 'Move tag',
    title: 'Move this tag?',
    message:
      'Tag {{tagCode}} is on “{{name}}”, which will be left without a tag. Its earlier scans stay with it.',
  },
  unlink: {
    action: 'Unlink tag',
    title: 'Unlink this tag?',
    done: 'Tag unlinked',
  },
  foreign: {
    title: 'Taps on this tag won’t reach Revoir',
    writable:
      'It opens {{host}}, so you would get no alert. Rewrite it with Revoir’s address: its code stays the same.',
    locked:
      'It opens {{host}}, so you would get no alert, and it can’t be rewritten. Add a QR label with the same code.',
    rewrite: 'Rewrite the tag',
    later: 'Not now',
  },
  make: {
    title: 'Make your own tag',
    heading: 'No tag? No problem',
    message: 'Revoir gives you a new code. Put it on paper, on a sticker or on both.',
    label: 'Print a QR label',
    labelHint: 'Any phone’s camera can read it',
    sticker: 'Write an NFC sticker',
    stickerHint: 'A blank NTAG213 or larger',
    offline: 'You need a connection to get a new code.',
  },
  unconfirmed: {
    title: 'Waiting for a connection',
    message: 'Revoir has to confirm that {{tagCode}} is yours first. This continues by itself.',
  },
  unlinked: {
    title: 'No tag is linked',
    message: 'A label or a sticker needs a code that is linked to this item.',
  },
  sticker: {
    title: 'Write NFC sticker',
    another: 'Write another sticker',
    steps: {
      prepare: 'Take a sticker that isn’t locked, and keep it away from metal.',
      hold: 'Tap “Start writing”, then hold the top of your phone against it.',
      wait: 'Keep still while Revoir writes the address and checks it.',
    },
    address: 'What will be written',
    start: 'Start writing',
    ready: 'Ready to write',
    prompt: 'Hold the top of your phone against the sticker until it vibrates.',
    nothingLinked: 'Nothing was linked.',
    overwriteTitle: 'Overwrite this sticker?',
    overwriteMessage: 'It opens {{address}}. To erase that, hold it against your phone once more.',
    overwrite: 'Overwrite',
    writtenTitle: 'Your sticker is ready',
    writtenMessage:
      'Stick it on your item where a finder will see it, and keep it away from metal.',
    pendingLink: 'It will start working once this phone is online.',
    printLabel: 'Print a QR label too',
    printLabelHint: 'For finders without NFC',
  },
  lock: {
    action: 'Lock the sticker',
    hint: 'Optional. Stops others from rewriting it',
    title: 'Lock this sticker for good?',
    message:
      'This can’t be undone. Nobody, including you, will ever be able to rewrite or erase it. You can still move its code to another item.',
    confirm: 'Lock permanently',
    ready: 'Ready to lock',
    done: 'Sticker locked',
    doneHint: 'Nobody can rewrite it',
  },
  label: {
    title: 'QR label',
    qrCode: 'QR code for {{address}}',
    copyAddress: 'Copies the address',
    addressCopied: 'Address copied',
    print: 'Print',
    share: 'Share PDF',
    steps: {
      print: 'Print the page at actual size.',
      cut: 'Cut out the size that fits your item.',
      attach: 'Put it in a tag holder or under clear tape.',
    },
    privacy: 'The label shows no name or contact details.',
    finderTitle: 'Found this?',
    finderMessage: 'Scan to reach the owner.',
    sheetTitle: 'Labels for “{{name}}”',
  },
} as const;
