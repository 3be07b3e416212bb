scan-title = Votre tag { $itemName } a été scanné
scan-title-with-location = Votre tag { $itemName } a été scanné avec position
scan-body-without-message = Ouvrez Revoir pour voir le scan et écrire à la personne qui l’a trouvé.
alert-email-message = La personne qui l’a trouvé a écrit :
alert-email-footer =
    Ouvrez Revoir pour voir le scan et lui écrire. Les réponses à cet e-mail ne lui parviennent pas.
    Vous pouvez désactiver ces e-mails dans les Réglages de l’application.
