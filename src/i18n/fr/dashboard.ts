import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  greeting: 'Bonjour, {{name}}',
  hello: 'Bonjour',
  welcome: 'Bienvenue sur Revoir',
  itemCount_one: '{{count}} objet',
  itemCount_other: '{{count}} objets',
  lostCount_one: '{{count}} déclaré perdu',
  lostCount_other: '{{count}} déclarés perdus',
  addItem: 'Ajouter un objet',
  lastScan: 'Dernier scan {{age}}',
  neverScanned: 'Aucun scan',
  noTag: 'Aucune étiquette associée',
  locationShared: 'Position partagée',
  finderMessage_one: 'Nouveau message',
  finderMessage_other: '{{count}} nouveaux messages',
  tracker: {
    assigned: 'Le traceur est sur',
    unassigned: 'Choisissez un objet pour votre traceur',
    unregistered: 'Vous avez un traceur ? Configurez-le',
  },
  permission: {
    title: 'Recevez les alertes sur ce téléphone',
    message: 'Soyez prévenu dès qu’une de vos étiquettes est scannée.',
  },
  unreachable: {
    title: 'Impossible de vous joindre',
    message: 'Sans alerte ni coordonnée partagée, vous risquez de manquer un scan.',
    turnOnAlerts: 'Activer les alertes',
    shareContact: 'Partager un contact',
  },
  empty: {
    title: 'Ajoutez votre premier objet',
    message: 'Étiquetez une valise, un sac ou un vélo : qui le trouve pourra vous joindre.',
    steps: {
      describe: 'Décrivez\nvotre objet',
      link: 'Associez\nson étiquette',
      alert: 'Une alerte\nà chaque scan',
    },
  },
};
