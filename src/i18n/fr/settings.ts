import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  app: 'Application',
  account: 'Compte',
  appleAccount: 'Connexion avec Apple',
  language: 'Langue',
  languageMessage: 'Pour l’app, ses notifications et ses e-mails.',
  connectionRequired: 'Cette étape nécessite une connexion.',
  appearance: { title: 'Apparence', system: 'Système', light: 'Claire', dark: 'Sombre' },
  details: { title: 'Vos informations', hint: 'Modifie votre nom et vos coordonnées' },
  contacts: {
    title: 'Coordonnées',
    footnote: 'Un scan n’affiche que ce que vous activez. On peut toujours vous écrire par Revoir.',
  },
  sharing: {
    title: 'Affiché lors d’un scan',
    add: { phone: 'Ajouter un numéro', email: 'Ajouter un e-mail' },
    preview: 'Aperçu de la page',
    unsent: 'Pas encore envoyé. D’ici là, un scan affiche vos anciennes coordonnées.',
  },
  preview: {
    title: 'Ce qu’affiche un scan',
    status: 'Statut de l’objet',
    caption: 'Exemple avec une valise bleue',
    itemTitle: 'Valise bleue',
    footnote:
      'Votre nom, le nom de l’objet et sa photo ne sont jamais affichés. Cet aperçu n’enregistre aucun scan.',
    page: {
      'lost-banner': 'Cet objet a été déclaré perdu',
      'item-thanks': 'Merci pour ce scan. Vous pouvez aider son propriétaire.',
      'contact-call': 'Appeler',
      'contact-text': 'SMS',
      'contact-email': 'E-mail',
      'form-heading': 'Dites au propriétaire où est l’objet',
      'message-placeholder': 'Ajouter un message (facultatif)',
      'location-share': 'Partager ma position',
      'location-hint': 'Facultatif. Seul le propriétaire la voit.',
      send: 'Envoyer',
    },
  },
  alerts: {
    title: 'Alertes',
    notifications: 'Notifications de scan',
    blocked: 'Bloquées dans les réglages du téléphone',
    noPush: 'Ce service Revoir n’envoie pas de notifications. Les scans restent dans l’historique.',
    noMail: 'Ce service Revoir n’envoie pas d’e-mails.',
    on: 'Oui',
    off: 'Non',
  },
  permission: {
    title: 'Notifications non autorisées',
    message:
      'Ce téléphone ne peut pas vous alerter lors d’un scan. Les scans restent dans l’historique.',
    allow: 'Autoriser les notifications',
  },
  emailAlerts: {
    title: 'Alertes par e-mail',
    requestTitle: 'Ne manquez aucun scan',
    requestMessage:
      'Recevez un e-mail lors d’un scan, même sans notifications. Cette adresse n’est jamais affichée.',
    codeMessage: 'Saisissez le code envoyé à {{email}}.',
    confirm: 'Activer les alertes',
    activeTitle: 'Alertes par e-mail activées',
    activeMessage: 'Nous écrivons à {{email}} quand une de vos étiquettes est scannée.',
    change: 'Changer d’adresse',
    turnOff: 'Désactiver',
    turnOffTitle: 'Désactiver les alertes par e-mail ?',
    turnOffMessage: 'Pour les réactiver, il faudra confirmer de nouveau votre adresse.',
  },
  guide: {
    title: 'Guide d’utilisation',
    fileName: 'revoir-guide-utilisation.pdf',
    saved: 'Enregistré sur ce téléphone',
    position: 'Page {{pageNumber}} sur {{pageCount}}',
    share: 'Partager le guide',
    failure: 'Impossible d’ouvrir le guide. Vérifiez qu’il reste de l’espace sur votre téléphone.',
  },
  password: {
    title: 'Changer de mot de passe',
    heading: 'Choisissez-en un autre',
    message: 'Votre session reste ouverte ici. Vos autres téléphones sont déconnectés.',
  },
  export: { title: 'Exporter mes données', fileName: 'revoir-mes-donnees.json' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos étiquettes fonctionnent toujours, mais ce téléphone ne recevra plus ni alertes ni rappels.',
    unsentTitle_one: '{{count}} modification non enregistrée',
    unsentTitle_other: '{{count}} modifications non enregistrées',
    unsentMessage_one: 'Elle n’existe que sur ce téléphone et sera perdue à la déconnexion.',
    unsentMessage_other:
      'Elles n’existent que sur ce téléphone et seront perdues à la déconnexion.',
    confirmUnsent: 'Se déconnecter quand même',
    stay: 'Garder ma session',
  },
  deletion: {
    title: 'Supprimer toutes mes données',
    heading: 'C’est définitif',
    message: 'Vos données sont effacées aussitôt. Les sauvegardes expirent sous 30 jours.',
    apple:
      'Vérifiez ensuite que Revoir a disparu de « Connexion avec Apple » dans les réglages du téléphone.',
    account: { title: 'Votre compte', message: 'Identifiants, nom et coordonnées' },
    items: {
      title: 'Vos objets',
      message: 'Photos, scans, conversations, réclamations, vols et historique du traceur',
    },
    tags: {
      title: 'Vos étiquettes',
      message: 'Elles ne mènent plus à vous, et chacun peut les associer',
    },
    keepCopy: 'Gardez d’abord une copie',
    instruction: 'Saisissez {{word}} pour confirmer',
    submit: 'Tout supprimer',
  },
};
