import type { conversation as english } from '../en/conversation';
import type { Translation } from '../translation';

export const conversation: Translation<typeof english> = {
  title: 'Conversation',
  finder: 'Messages',
  menu: 'Autres actions',
  viewItem: 'Voir l’objet',
  markFound: 'Marquer retrouvé',
  markedFound: 'Objet marqué comme retrouvé',
  scanned: 'Étiquette scannée',
  senders: { finder: 'Votre interlocuteur', owner: 'Vous' },
  delivery: { sent: 'Envoyé', pending: 'En attente d’envoi', rejected: 'Non envoyé' },
  messagesUnavailable: 'Ces messages ne sont pas sur ce téléphone et n’ont pas pu être chargés.',
  presetHint: 'Envoie cette réponse dans la langue de votre interlocuteur',
  empty: {
    title: 'Pas encore de message',
    message:
      'Vous pouvez écrire en premier. La personne qui a scanné l’étiquette lit les réponses rapides dans sa langue.',
  },
  composer: {
    label: 'Écrire une réponse',
    send: 'Envoyer',
    hint: 'Vos réponses s’affichent sur la page de l’étiquette.',
    counter: '{{length}} caractères sur {{maximum}}',
    tooLong: 'Trop long : {{length}} caractères sur {{maximum}}',
  },
  discardReply: {
    title: 'Abandonner cette réponse ?',
    message: 'Votre interlocuteur ne l’a pas reçue.',
  },
  close: {
    action: 'Clore la conversation',
    title: 'Fermer cette conversation ?',
    message: 'Plus personne ne pourra y écrire. Les messages restent dans votre historique.',
  },
  closed: {
    title: 'Conversation fermée',
    message:
      'Vous l’avez fermée, ou elle est restée 30 jours sans message. Un prochain scan en ouvrira une autre.',
  },
  deleted: {
    title: 'Ce scan n’existe plus',
    message: 'Il a été supprimé avec son objet.',
    leave: 'Revenir',
  },
};
