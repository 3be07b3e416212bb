## Every page

language-name = English
language-menu = Language

## Item

lost-banner = This item has been reported lost
item-thanks = Thank you for scanning it. You can help it get home.
contact-call = Call
contact-text = Text
contact-email = Email

## Message form

form-heading = Tell the owner where it is
form-heading-reply = Write to the owner
message-label = Message
message-placeholder = Add a message (optional)
send = Send
location-share = Share my location
location-hint = Optional. Only the owner sees it.
location-pending = Finding your location…
location-shared = Location shared with the owner.
location-denied = Your browser did not allow it. You can describe the place in your message.
location-unavailable = We could not find your location. You can describe the place in your message.
location-unsent = Your location has not been sent yet. Press Send to try again.

## Preset messages

preset-at-baggage-office = At baggage office
preset-with-finder = I have it with me
preset-at-hotel-reception = At hotel reception
preset-with-police = With the police
preset-thank-you = Thank you
preset-keep-it-safe = Please keep it safe
preset-on-my-way = I’m on my way
preset-call-me = Call me

## Conversation

confirmation = Thank you. The owner can see it in their app.
conversation-heading = Conversation
sender-finder = You
sender-owner = Owner
conversation-link-hint = Keep this link to read the owner’s reply later.
conversation-link = Link to this conversation
conversation-earlier = Open your earlier conversation
conversation-closed = This conversation is closed. Thank you for your help.

## Form errors

error-message-too-long = Your message is over 500 characters. Please shorten it.
error-message-invalid = Your message could not be read. Check it and send it again.
error-location-invalid = Your location could not be read. Share it again, or send without it.
error-conversation-full = This conversation has reached 100 messages. Scan the tag again to start a new one.
error-conversation-closed = This conversation is closed, so your message was not sent.
error-code-invalid = A code is AAA- followed by 4 to 8 letters or digits.

## Home page

home-heading = Found something?
home-text = Type the code on its tag to reach the owner. You need no app and no account.
code-label = Tag code
continue = Continue

## Notices

unknown-tag-heading = This tag is not registered
unknown-tag-text = Check the code. If it is right, please hand the item to the nearest lost property office. If the tag is yours, link it in the Revoir app.
not-found-heading = This link does not work
not-found-text = It may be incomplete, or the owner removed the item. Scan the tag again, or type its code.
rate-limited-heading = Too many requests
too-many-loads-text = Your network opened more than 120 pages in a minute. Wait a minute, or switch to mobile data.
too-many-posts-text = Your network sent more than 20 messages in a minute. Yours is kept below: wait a minute, then send it again.
too-many-codes-text = Your network tried 20 unknown codes in 10 minutes, so details are hidden for now. You can still write: if this tag is registered, its owner gets your message.
sent-heading = Thank you
sent-text = If this tag is registered, its owner has your message. Scan the tag again in 10 minutes to read a reply.
unavailable-heading = Revoir is briefly unavailable
unavailable-text = Please keep this page open: it tries again by itself. If you cannot wait, hand the item to the nearest lost property office.
unsent-text = Your message was not sent. It is kept below: send it again in a moment.
try-again = Try again
