import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  fields: {
    email: 'E-mail',
    password: 'Mot de passe',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
    passwordHint: '{{min}} caractères minimum.',
    code: 'Code à 6 chiffres',
    name: 'Votre nom',
    nameHint: 'Il n’apparaît jamais lors d’un scan.',
    phone: 'Numéro de téléphone',
    contactEmail: 'E-mail de contact',
    sharePhone: 'Afficher mon numéro',
    shareEmail: 'Afficher mon e-mail',
  },
  validation: {
    emailRequired: 'Saisissez votre e-mail.',
    emailInvalid: 'Saisissez un e-mail de la forme nom@example.com.',
    passwordRequired: 'Saisissez votre mot de passe.',
    passwordTooShort: 'Utilisez au moins {{min}} caractères.',
    passwordTooLong: 'Utilisez {{max}} caractères au maximum.',
    codeInvalid: 'Saisissez les 6 chiffres reçus par e-mail.',
    nameRequired: 'Saisissez votre nom.',
    phoneInvalid: 'Vérifiez le numéro et ajoutez son indicatif, comme dans +33639981234.',
    sharedPhoneRequired: 'Saisissez un numéro ou désactivez son affichage.',
    sharedEmailRequired: 'Saisissez un e-mail ou désactivez son affichage.',
  },
  signIn: {
    title: 'Ravi de vous revoir',
    submit: 'Se connecter',
    inProgress: 'Connexion en cours',
    forgotPassword: 'Mot de passe oublié ?',
    noAccount: 'Première visite ?',
    createAccount: 'Créer un compte',
  },
  signUp: {
    title: 'Créez votre compte',
    submit: 'Créer mon compte',
    hasAccount: 'Déjà un compte ?',
    signInInstead: 'Se connecter avec cet e-mail',
  },
  signOutReasons: {
    session_expired: {
      title: 'Votre session a pris fin',
      message: 'Reconnectez-vous. Les modifications faites sur ce téléphone sont conservées.',
    },
    account_deleted: {
      title: 'Votre compte a été supprimé',
      message: 'Vos données sont effacées et vos étiquettes libérées.',
    },
  },
  code: {
    send: 'Envoyer le code',
    title: 'Consultez vos e-mails',
    resend: 'Envoyer un nouveau code',
    resent: 'Nouveau code demandé. Utilisez le dernier e-mail reçu.',
  },
  reset: {
    title: 'Réinitialisation',
    requestTitle: 'Mot de passe oublié ?',
    requestMessage: 'Nous vous envoyons un code par e-mail pour en choisir un nouveau.',
    codeMessage: 'Si un compte existe pour {{email}}, un code est en route.',
    submit: 'Enregistrer et se connecter',
    unavailableTitle: 'Réinitialisation indisponible',
    unavailableMessage:
      'Ce service Revoir n’envoie pas d’e-mails et ne peut donc pas vous envoyer de code. Contactez l’équipe qui le gère.',
    backToSignIn: 'Retour à la connexion',
  },
  passwordChanged: 'Mot de passe modifié',
};
