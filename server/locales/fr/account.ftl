password-reset-subject = Votre code pour réinitialiser votre mot de passe Revoir
password-reset-body =
    Saisissez ce code dans Revoir pour choisir un nouveau mot de passe :

    { $code }

    Il est à usage unique et valable { $minutes } minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail : votre mot de passe reste le même.

alert-email-confirmation-subject = Confirmez votre adresse pour les alertes Revoir
alert-email-confirmation-body =
    Saisissez ce code dans Revoir pour recevoir un e-mail quand l’une de vos étiquettes est scannée :

    { $code }

    Il est à usage unique et valable { $minutes } minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail : vous ne recevrez aucune alerte.
