## Every page

language-name = Deutsch
language-menu = Sprache

## Item

lost-banner = Dieser Gegenstand wurde als verloren gemeldet
item-thanks = Danke fürs Scannen. Sie können bei der Rückgabe helfen.
contact-call = Anrufen
contact-text = SMS
contact-email = E-Mail

## Message form

form-heading = Dem Besitzer den Ort mitteilen
form-heading-reply = Dem Besitzer schreiben
message-label = Nachricht
message-placeholder = Nachricht hinzufügen (optional)
send = Senden
location-share = Meinen Standort teilen
location-hint = Optional. Nur der Besitzer sieht ihn.
location-pending = Standort wird ermittelt…
location-shared = Standort mit dem Besitzer geteilt.
location-denied = Ihr Browser hat das nicht erlaubt. Sie können den Ort in Ihrer Nachricht beschreiben.
location-unavailable = Ihr Standort wurde nicht gefunden. Sie können den Ort in Ihrer Nachricht beschreiben.
location-unsent = Ihr Standort wurde noch nicht gesendet. Tippen Sie auf Senden.

## Preset messages

preset-at-baggage-office = Am Gepäckschalter
preset-with-finder = Ich habe es bei mir
preset-at-hotel-reception = An der Hotelrezeption
preset-with-police = Bei der Polizei
preset-thank-you = Vielen Dank
preset-keep-it-safe = Bitte sicher aufbewahren
preset-on-my-way = Ich bin unterwegs
preset-call-me = Rufen Sie mich an

## Conversation

confirmation = Danke. Der Besitzer kann es in seiner App sehen.
conversation-heading = Unterhaltung
sender-finder = Sie
sender-owner = Besitzer
conversation-link-hint = Bewahren Sie diesen Link auf, um die Antwort später zu lesen.
conversation-link = Link zu dieser Unterhaltung
conversation-earlier = Frühere Unterhaltung öffnen
conversation-closed = Diese Unterhaltung ist beendet. Danke für Ihre Hilfe.

## Form errors

error-message-too-long = Ihre Nachricht hat mehr als 500 Zeichen. Bitte kürzen Sie sie.
error-message-invalid = Ihre Nachricht war nicht lesbar. Prüfen Sie sie und senden Sie sie erneut.
error-location-invalid = Ihr Standort war nicht lesbar. Teilen Sie ihn erneut oder senden Sie ohne ihn.
error-conversation-full = Diese Unterhaltung hat 100 Nachrichten erreicht. Scannen Sie den Anhänger erneut, um eine neue zu beginnen.
error-conversation-closed = Diese Unterhaltung ist beendet. Ihre Nachricht wurde nicht gesendet.
error-code-invalid = Ein Code besteht aus AAA- und 4 bis 8 Buchstaben oder Ziffern.

## Home page

home-heading = Etwas gefunden?
home-text = Geben Sie den Code auf dem Anhänger ein, um den Besitzer zu erreichen. Ohne App und ohne Konto.
code-label = Code auf dem Anhänger
continue = Weiter

## Notices

unknown-tag-heading = Dieser Anhänger ist nicht registriert
unknown-tag-text = Prüfen Sie den Code. Stimmt er, geben Sie den Gegenstand bitte im nächsten Fundbüro ab. Gehört der Anhänger Ihnen, verknüpfen Sie ihn in der Revoir-App.
not-found-heading = Dieser Link funktioniert nicht
not-found-text = Er ist vielleicht unvollständig, oder der Besitzer hat den Gegenstand entfernt. Scannen Sie den Anhänger erneut oder geben Sie den Code ein.
rate-limited-heading = Zu viele Anfragen
too-many-loads-text = Ihr Netzwerk hat mehr als 120 Seiten in einer Minute geöffnet. Warten Sie eine Minute oder nutzen Sie mobile Daten.
too-many-posts-text = Ihr Netzwerk hat mehr als 20 Nachrichten in einer Minute gesendet. Ihre bleibt erhalten: Senden Sie sie in einer Minute erneut.
too-many-codes-text = Ihr Netzwerk hat 20 unbekannte Codes in 10 Minuten versucht, daher sind die Details vorerst verborgen. Sie können trotzdem schreiben: Ist der Anhänger registriert, erhält der Besitzer Ihre Nachricht.
sent-heading = Vielen Dank
sent-text = Ist der Anhänger registriert, hat der Besitzer Ihre Nachricht. Scannen Sie ihn in 10 Minuten erneut, um eine Antwort zu lesen.
unavailable-heading = Revoir ist kurz nicht erreichbar
unavailable-text = Bitte lassen Sie diese Seite offen: Sie versucht es von selbst erneut. Wenn Sie nicht warten können, geben Sie den Gegenstand im nächsten Fundbüro ab.
unsent-text = Ihre Nachricht wurde nicht gesendet. Sie bleibt erhalten: Senden Sie sie gleich noch einmal.
try-again = Erneut versuchen
