## Every page

language-name = Nederlands
language-menu = Taal

## Item

lost-banner = Dit voorwerp is als vermist opgegeven
item-thanks = Bedankt voor het scannen. U kunt de eigenaar helpen.
contact-call = Bellen
contact-text = Sms
contact-email = E-mail

## Message form

form-heading = Laat de eigenaar weten waar het is
form-heading-reply = Schrijf de eigenaar
message-label = Bericht
message-placeholder = Bericht toevoegen (optioneel)
send = Versturen
location-share = Mijn locatie delen
location-hint = Optioneel. Alleen de eigenaar ziet die.
location-pending = Uw locatie wordt bepaald…
location-shared = Locatie gedeeld met de eigenaar.
location-denied = Uw browser staat dit niet toe. U kunt de plek in uw bericht beschrijven.
location-unavailable = Uw locatie is niet gevonden. U kunt de plek in uw bericht beschrijven.
location-unsent = Uw locatie is nog niet verstuurd. Tik op Versturen.

## Preset messages

preset-at-baggage-office = Bij de bagagebalie
preset-with-finder = Ik heb het bij me
preset-at-hotel-reception = Bij de hotelreceptie
preset-with-police = Bij de politie
preset-thank-you = Dank u wel
preset-keep-it-safe = Bewaar het goed, alstublieft
preset-on-my-way = Ik ben onderweg
preset-call-me = Bel me

## Conversation

confirmation = Bedankt. De eigenaar kan het in de app zien.
conversation-heading = Gesprek
sender-finder = U
sender-owner = Eigenaar
conversation-link-hint = Bewaar deze link om het antwoord later te lezen.
conversation-link = Link naar dit gesprek
conversation-earlier = Uw eerdere gesprek openen
conversation-closed = Dit gesprek is gesloten. Bedankt voor uw hulp.

## Form errors

error-message-too-long = Uw bericht is langer dan 500 tekens. Maak het korter.
error-message-invalid = Uw bericht was niet leesbaar. Controleer het en verstuur het opnieuw.
error-location-invalid = Uw locatie was niet leesbaar. Deel die opnieuw of verstuur zonder locatie.
error-conversation-full = Dit gesprek heeft 100 berichten bereikt. Scan de tag opnieuw voor een nieuw gesprek.
error-conversation-closed = Dit gesprek is gesloten, dus uw bericht is niet verstuurd.
error-code-invalid = Een code is AAA- gevolgd door 4 tot 8 letters of cijfers.

## Home page

home-heading = Iets gevonden?
home-text = Typ de code op de tag om de eigenaar te bereiken. Zonder app of account.
code-label = Code op de tag
continue = Doorgaan

## Notices

unknown-tag-heading = Deze tag is niet geregistreerd
unknown-tag-text = Controleer de code. Klopt die, geef het voorwerp dan af bij gevonden voorwerpen. Is de tag van u, koppel hem dan in de Revoir-app.
not-found-heading = Deze link werkt niet
not-found-text = Hij is misschien onvolledig, of de eigenaar heeft het voorwerp verwijderd. Scan de tag opnieuw of typ de code.
rate-limited-heading = Te veel verzoeken
too-many-loads-text = Uw netwerk heeft meer dan 120 pagina’s in een minuut geopend. Wacht een minuut of gebruik mobiele data.
too-many-posts-text = Uw netwerk heeft meer dan 20 berichten in een minuut verstuurd. Het uwe staat hieronder: verstuur het over een minuut opnieuw.
too-many-codes-text = Uw netwerk heeft 20 onbekende codes in 10 minuten geprobeerd, dus de details zijn voorlopig verborgen. U kunt wel schrijven: als deze tag geregistreerd is, krijgt de eigenaar uw bericht.
sent-heading = Bedankt
sent-text = Als deze tag geregistreerd is, heeft de eigenaar uw bericht. Scan de tag over 10 minuten opnieuw om een antwoord te lezen.
unavailable-heading = Revoir is even niet bereikbaar
unavailable-text = Laat deze pagina open: ze probeert het vanzelf opnieuw. Kunt u niet wachten, geef het voorwerp dan af bij gevonden voorwerpen.
unsent-text = Uw bericht is niet verstuurd. Het staat hieronder: verstuur het zo opnieuw.
try-again = Opnieuw proberen
