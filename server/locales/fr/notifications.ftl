scan-title = Votre étiquette { $itemName } a été scannée
scan-title-with-location = Votre étiquette { $itemName } a été scannée avec position
scan-body-without-message = Ouvrez Revoir pour voir le scan et écrire à la personne qui a trouvé l’objet.
alert-email-message = La personne qui a trouvé l’objet a écrit :
alert-email-footer =
    Ouvrez Revoir pour voir le scan et écrire à la personne qui a trouvé l’objet. Les réponses à cet e-mail ne lui parviennent pas.
    Vous pouvez désactiver ces e-mails dans les Réglages de l’application.
