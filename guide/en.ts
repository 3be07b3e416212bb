import type { FormatLabel, GuideText } from './chapters';

export const createEnglishText = (label: FormatLabel): GuideText => ({
  introduction: {
    title: 'How Revoir works',
    steps: [
      { title: 'You tag it', text: 'The ID tag needs no battery.' },
      { title: 'They scan it', text: 'Any phone, with no app or account.' },
      { title: 'You meet again', text: 'You get an alert and can reply.' },
    ],
  },
  contentsTitle: 'Contents',
  chapters: {
    account: {
      title: 'Create your account',
      text: 'You decide what a finder learns about you. At first, that is nothing.',
      steps: [
        `Tap ${label('auth.signIn.createAccount')} and enter an email and a password, or continue with Apple.`,
        'Enter your name. Add a phone number or a contact email if you like, and turn on the ones that finders may see.',
        `Tap ${label('onboarding.continue')} and allow notifications, so that you hear of every scan.`,
      ],
      note: `${label('auth.signIn.forgotPassword')} emails you a 6-digit code. It works once, for 30 minutes.`,
    },
    items: {
      title: 'Add your things',
      text: 'Home shows each item with its status, its last scan and its flight.',
      steps: [
        `Tap ${label('dashboard.addItem')}, choose a type and a colour, and give it a name.`,
        `Add a photo. After check-in, add the ${label('items.form.receiptNumber')} from your baggage receipt. Both help at a baggage desk.`,
        `Tap ${label('items.form.save')}. Open its card at any time to edit or delete it.`,
      ],
      note: 'Finders see only the type and the colour. The name and the photo are for you.',
    },
    linkTag: {
      title: 'Link an ID tag',
      text: 'A tag leads to you only once it is linked to one of your items. Link it as soon as you have it.',
      steps: [
        `Open the item and tap ${label('tags.link.title')}.`,
        'Hold the top of your phone against the tag until it vibrates.',
        `No NFC? Tap ${label('tags.link.typeCode')} and copy the engraved code, which starts with AAA.`,
        'Attach the tag to the outside of the item. Scan it with another phone to try it.',
      ],
      note: 'Linking the same code to another of your items moves it. Unlinking it, or deleting its item, releases it: anyone can then claim it.',
    },
    makeTag: {
      title: 'Make your own tag',
      text: 'With no engraved tag, Revoir gives you a new code. This step needs a connection.',
      steps: [
        `On the ${label('tags.link.title')} screen, tap ${label('tags.link.makeTag')}.`,
        `${label('tags.make.label')} makes a PDF to cut out and slip into a tag holder.`,
        `${label('tags.make.sticker')} writes the code to a blank NTAG213 or larger, then checks it. Keep it away from metal.`,
      ],
      note: 'You can lock a sticker so that nobody rewrites it. Locking is permanent, for you too.',
    },
    finder: {
      title: 'What a finder sees',
      text: 'A tap on the tag, or a scan of the QR label, opens a web page in one of 12 languages. It works even when your phone is off.',
      steps: [
        'They see the item’s type and colour, and can call, text or email you if you show those details.',
        'They can send a quick phrase or a message of their own.',
        'They can share their location, which only you see.',
        'Without NFC, they can type the code on the Revoir site.',
      ],
      note: `To check your own page without recording a scan, open ${label('common.tabs.settings')}, then ${label('settings.sharing.preview')}.`,
    },
    conversation: {
      title: 'Reply to the finder',
      text: 'Every scan alerts you. You can then agree on a meeting without either of you giving a phone number.',
      steps: [
        'Tap the notification, or the message on the item’s card.',
        'Send a quick reply, which they read in their own language, or write your own, which is not translated.',
        'They read it on the tag’s page, or later through its link.',
        `When you are done, tap ${label('conversation.close.action')} in the menu. It also closes after 30 days with no message.`,
      ],
      note: 'Meet in a public place, such as a baggage office or a hotel reception. Never send money or passwords.',
    },
    map: {
      title: 'Follow the scans',
      text: `The ${label('common.tabs.scans')} tab keeps every scan of your tags.`,
      steps: [
        `${label('scans.views.map')} has a pin for each location that a finder shared. Tap one for its time, accuracy and message.`,
        `${label('scans.views.history')} lists all scans, with or without a location.`,
        'Filter by item, or by the last 7 or 30 days.',
      ],
      note: 'A pin shows where the finder was at that moment. It is not a live position.',
    },
    loss: {
      title: 'Report a loss',
      text: 'One tap puts a red banner on the tag’s page, and makes its alerts urgent.',
      steps: [
        `Open the item and tap ${label('items.reportLost')}.`,
        'Add a note and the last known place if you like. Only you see them.',
        `When you have it back, tap ${label('items.markFound')}, then ${label('items.backToNormal')}.`,
      ],
      note: 'Reporting an item lost tells no airline and no police. If an airline lost it, follow the next chapter before you leave the airport.',
    },
    claim: {
      title: 'Claim from the airline',
      text: `Open the lost item and tap ${label('items.actions.claim')}.`,
      steps: [
        'Show the card at the baggage desk. It works offline.',
        `Tap ${label('claim.start')} and add the airline’s file reference. Revoir reminds you of the deadlines.`,
        'Follow the steps to share your tracker’s location from Find My.',
        'Record the day the bag comes back: the time to complain starts then.',
        `${label('claim.savePdf')} makes a summary with no finder’s location or message.`,
      ],
      note: 'Under the Montreal Convention, complain in writing within 7 days of receiving a damaged bag, or 21 days for a delayed one. A bag missing for 21 days counts as lost. This is guidance: check your airline’s terms.',
    },
    flights: {
      title: 'Follow your flights',
      text: 'See the status, times, terminal and gate beside the bags that travel with you.',
      steps: [
        `In ${label('common.tabs.flights')}, tap ${label('flights.add')} and enter its number and departure date.`,
        'Choose your leg if there are several, then the items on board.',
        'From 24 hours before departure to 24 hours after, it updates every 15 minutes while on screen. Pull down to update it now.',
      ],
      note: `Times are local to each airport. With no flight information, tap ${label('flights.form.enterManually')}: that flight gets no live status.`,
    },
    tracker: {
      title: 'Move your tracker',
      text: 'A Find My tracker gives a live location. Revoir records which item carries it.',
      steps: [
        `Pair it in Apple’s Find My. Then, in ${label('common.tabs.tracker')}, tap ${label('tracker.register')} and enter its serial number.`,
        `When you put it on another item, tap ${label('tracker.moveHere')}. The log keeps each move.`,
        `${label('tracker.showLocation')} opens Find My. Pick the tracker under Items.`,
      ],
      note: 'Find My keeps its own name for the tracker. Rename it there after a move.',
    },
    offline: {
      title: 'Without a connection',
      text: 'Your items, recent scans, flights and desk card stay on your phone.',
      steps: [
        `Keep editing, replying and reporting. Each change is marked ${label('common.pending')}.`,
        'Open Revoir once you are back online, and it sends them.',
        `If one is refused, it is marked ${label('common.notSaved')} and waits for you to correct or discard it.`,
      ],
      note: 'Finders don’t see a pending loss report. Signing out erases pending changes, so Revoir warns you first.',
    },
    settings: {
      title: 'Your settings and data',
      text: 'Choose what finders see, your alerts, the language and the appearance.',
      steps: [
        `${label('settings.emailAlerts.title')} reach you even with notifications off. Confirm your address with a code.`,
        `${label('settings.export.title')} gives you a JSON file of your account.`,
        `${label('settings.deletion.title')} erases everything and releases your tags, once you type DELETE.`,
      ],
      note: 'Deletion is immediate and can’t be undone. Backup copies expire within 30 days.',
    },
  },
  limits: {
    title: 'What Revoir can’t do',
    text: 'Know these limits before you travel.',
    topics: [
      {
        title: 'An ID tag is not a tracker',
        text: 'It says nothing until someone scans it with a phone that is online, and gives a location only if they agree.',
      },
      {
        title: 'Live locations stay in Find My',
        text: 'They are encrypted end to end and Revoir never receives them. You need an Apple device, and an account has one tracker.',
      },
      {
        title: 'A short code can be guessed',
        text: 'Revoir slows down guessing, but treat the details that you show as public. If a stranger claims your tag before you do, the people who run your Revoir service can release it.',
      },
      {
        title: 'Revoir contacts no airline',
        text: 'You make the report and the claim. Some airlines allow only 48 hours for the first report.',
      },
      {
        title: 'Alerts can be delayed',
        text: 'Your phone may hold them back, and after 30 scans of one tag in an hour most are silent. Every scan is still in your history.',
      },
      {
        title: 'Some features depend on your service',
        text: 'Notifications, emails, live flights and Apple sign-in work only where they are set up.',
      },
      {
        title: 'Sizes',
        text: '500 items and 1,000 flights an account, 100 messages a conversation, 500 characters a message.',
      },
    ],
  },
});
