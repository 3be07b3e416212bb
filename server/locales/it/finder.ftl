## Every page

language-name = Italiano
language-menu = Lingua

## Item

lost-banner = Questo oggetto risulta smarrito
item-thanks = Grazie per la scansione. Puoi aiutare il proprietario.
contact-call = Chiama
contact-text = SMS
contact-email = Email

## Message form

form-heading = Di’ al proprietario dove si trova
form-heading-reply = Scrivi al proprietario
message-label = Messaggio
message-placeholder = Aggiungi un messaggio (facoltativo)
send = Invia
location-share = Condividi la mia posizione
location-hint = Facoltativo. La vede solo il proprietario.
location-pending = Ricerca della posizione…
location-shared = Posizione condivisa con il proprietario.
location-denied = Il browser non lo ha consentito. Puoi descrivere il luogo nel messaggio.
location-unavailable = Posizione non trovata. Puoi descrivere il luogo nel messaggio.
location-unsent = La posizione non è ancora stata inviata. Premi Invia per riprovare.

## Preset messages

preset-at-baggage-office = All’ufficio bagagli
preset-with-finder = Ce l’ho con me
preset-at-hotel-reception = Alla reception dell’hotel
preset-with-police = Consegnato alla polizia
preset-thank-you = Grazie
preset-keep-it-safe = Tienilo al sicuro, per favore
preset-on-my-way = Sto arrivando
preset-call-me = Chiamami

## Conversation

confirmation = Grazie. Il proprietario può vederlo nella sua app.
conversation-heading = Conversazione
sender-finder = Tu
sender-owner = Proprietario
conversation-link-hint = Conserva questo link per leggere più tardi la risposta.
conversation-link = Link a questa conversazione
conversation-earlier = Apri la conversazione precedente
conversation-closed = Questa conversazione è chiusa. Grazie per l’aiuto.

## Form errors

error-message-too-long = Il messaggio supera i 500 caratteri. Accorcialo, per favore.
error-message-invalid = Impossibile leggere il messaggio. Controllalo e invialo di nuovo.
error-location-invalid = Impossibile leggere la posizione. Condividila di nuovo o invia senza.
error-conversation-full = Questa conversazione ha raggiunto 100 messaggi. Scansiona di nuovo il tag per iniziarne un’altra.
error-conversation-closed = Questa conversazione è chiusa, quindi il messaggio non è stato inviato.
error-code-invalid = Il codice è AAA- seguito da 4 a 8 lettere o cifre.

## Home page

home-heading = Hai trovato qualcosa?
home-text = Digita il codice sul tag per contattare il proprietario, senza app né account.
code-label = Codice del tag
continue = Continua

## Notices

unknown-tag-heading = Questo tag non è registrato
unknown-tag-text = Controlla il codice. Se è corretto, consegna l’oggetto all’ufficio oggetti smarriti più vicino. Se il tag è tuo, collegalo nell’app Revoir.
not-found-heading = Questo link non funziona
not-found-text = Forse è incompleto, o il proprietario ha rimosso l’oggetto. Scansiona di nuovo il tag o digita il codice.
rate-limited-heading = Troppe richieste
too-many-loads-text = La tua rete ha aperto più di 120 pagine in un minuto. Attendi un minuto o passa ai dati mobili.
too-many-posts-text = La tua rete ha inviato più di 20 messaggi in un minuto. Il tuo è qui sotto: attendi un minuto e invialo di nuovo.
too-many-codes-text = La tua rete ha provato 20 codici sconosciuti in 10 minuti, quindi i dettagli sono nascosti per ora. Puoi comunque scrivere: se il tag è registrato, il proprietario riceverà il messaggio.
sent-heading = Grazie
sent-text = Se il tag è registrato, il proprietario ha il tuo messaggio. Scansionalo di nuovo tra 10 minuti per leggere la risposta.
unavailable-heading = Revoir non è al momento disponibile
unavailable-text = Lascia aperta questa pagina: riprova da sola. Se non puoi aspettare, consegna l’oggetto all’ufficio oggetti smarriti più vicino.
unsent-text = Il messaggio non è stato inviato. È qui sotto: invialo di nuovo tra poco.
try-again = Riprova
