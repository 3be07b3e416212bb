## Every page

language-name = Français
language-menu = Langue

## Item

lost-banner = Cet objet a été déclaré perdu
item-thanks = Merci pour ce scan. Vous pouvez aider son propriétaire.
contact-call = Appeler
contact-text = SMS
contact-email = E-mail

## Message form

form-heading = Dites au propriétaire où est l’objet
form-heading-reply = Écrire au propriétaire
message-label = Message
message-placeholder = Ajouter un message (facultatif)
send = Envoyer
location-share = Partager ma position
location-hint = Facultatif. Seul le propriétaire la voit.
location-pending = Recherche de votre position…
location-shared = Position partagée avec le propriétaire.
location-denied = Votre navigateur l’a refusé. Vous pouvez décrire le lieu dans votre message.
location-unavailable = Votre position est introuvable. Vous pouvez décrire le lieu dans votre message.
location-unsent = Votre position n’a pas encore été envoyée. Appuyez sur Envoyer pour réessayer.

## Preset messages

preset-at-baggage-office = Au service bagages
preset-with-finder = Je l’ai avec moi
preset-at-hotel-reception = À la réception de l’hôtel
preset-with-police = Remis à la police
preset-thank-you = Merci
preset-keep-it-safe = Gardez-le en lieu sûr
preset-on-my-way = J’arrive
preset-call-me = Appelez-moi

## Conversation

confirmation = Merci. Le propriétaire peut le voir dans son application.
conversation-heading = Conversation
sender-finder = Vous
sender-owner = Propriétaire
conversation-link-hint = Gardez ce lien pour lire plus tard la réponse du propriétaire.
conversation-link = Lien de cette conversation
conversation-earlier = Ouvrir votre conversation précédente
conversation-closed = Cette conversation est terminée. Merci de votre aide.

## Form errors

error-message-too-long = Votre message dépasse 500 caractères. Merci de le raccourcir.
error-message-invalid = Votre message est illisible. Vérifiez-le et renvoyez-le.
error-location-invalid = Votre position est illisible. Partagez-la de nouveau, ou envoyez sans elle.
error-conversation-full = Cette conversation a atteint 100 messages. Scannez de nouveau l’étiquette pour en commencer une autre.
error-conversation-closed = Cette conversation est terminée : votre message n’a pas été envoyé.
error-code-invalid = Un code est formé de AAA- suivi de 4 à 8 lettres ou chiffres.

## Home page

home-heading = Vous avez trouvé un objet ?
home-text = Saisissez le code de son étiquette pour joindre le propriétaire, sans application ni compte.
code-label = Code de l’étiquette
continue = Continuer

## Notices

unknown-tag-heading = Cette étiquette n’est pas enregistrée
unknown-tag-text = Vérifiez le code. S’il est correct, remettez l’objet au bureau des objets trouvés le plus proche. Si cette étiquette est à vous, associez-la dans l’application Revoir.
not-found-heading = Ce lien ne fonctionne pas
not-found-text = Il est peut-être incomplet, ou le propriétaire a supprimé l’objet. Scannez de nouveau l’étiquette ou saisissez son code.
rate-limited-heading = Trop de demandes
too-many-loads-text = Votre réseau a ouvert plus de 120 pages en une minute. Patientez une minute ou passez en données mobiles.
too-many-posts-text = Votre réseau a envoyé plus de 20 messages en une minute. Le vôtre est conservé ci-dessous : patientez une minute, puis renvoyez-le.
too-many-codes-text = Votre réseau a essayé 20 codes inconnus en 10 minutes : les détails sont masqués pour l’instant. Vous pouvez tout de même écrire : si cette étiquette est enregistrée, son propriétaire recevra votre message.
sent-heading = Merci
sent-text = Si cette étiquette est enregistrée, son propriétaire a reçu votre message. Scannez-la de nouveau dans 10 minutes pour lire sa réponse.
unavailable-heading = Revoir est momentanément indisponible
unavailable-text = Gardez cette page ouverte : elle réessaie toute seule. Si vous ne pouvez pas attendre, remettez l’objet au bureau des objets trouvés le plus proche.
unsent-text = Votre message n’a pas été envoyé. Il est conservé ci-dessous : renvoyez-le dans un instant.
try-again = Réessayer
