password-reset-subject = Your Revoir password reset code
password-reset-body =
    Enter this code in Revoir to choose a new password:

    { $code }

    It works once, for { $minutes } minutes. If you didn’t ask for it, ignore this email: your password stays the same.

alert-email-confirmation-subject = Confirm your email for Revoir alerts
alert-email-confirmation-body =
    Enter this code in Revoir to get an email when one of your tags is scanned:

    { $code }

    It works once, for { $minutes } minutes. If you didn’t ask for it, ignore this email: you won’t get any alerts.
