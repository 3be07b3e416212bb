import type { scans as english } from '../en/scans';
import type { Translation } from '../translation';

export const scans: Translation<typeof english> = {
  title: 'Scans',
  views: { label: 'Affichage', map: 'Carte', history: 'Historique' },
  locationShared: 'Position partagée',
  noLocation: 'Position non partagée',
  quote: '« {{message}} »',
  accuracy: {
    metres: 'Précision de {{distance}} m',
    kilometres: 'Précision de {{distance, number}} km',
    unknown: 'Précision inconnue',
  },
  filters: {
    label: 'Filtres',
    allItems: 'Tous',
    period: 'Période',
    allTime: 'Toutes dates',
    dayCount: '{{count}} jours',
    lastDays: '{{count}} derniers jours',
    clear: 'Effacer les filtres',
    noMatchTitle: 'Aucun scan ne correspond',
    noMatchMessage: 'Essayez un autre objet ou une période plus longue.',
  },
  older: {
    offlineTitle: 'Indisponible hors ligne',
    offline: 'Les scans plus anciens nécessitent une connexion.',
    failed: 'Impossible de charger les scans plus anciens',
    loading: 'Chargement des scans plus anciens',
    limited: 'La carte affiche les {{count, number}} derniers repères.',
    loadMore: 'Charger les plus anciens',
  },
  map: {
    emptyTitle: 'Aucun scan localisé pour l’instant',
    emptyMessage:
      'Quand quelqu’un scanne une étiquette et partage sa position, un repère apparaît ici.',
    showHistory: 'Voir l’historique des scans',
    unavailable: 'Carte indisponible',
    unavailableMessage: 'La carte n’a pas pu être chargée. Vos repères sont listés ci-dessous.',
    open: 'Ouvrir la carte',
    showAll: 'Afficher tous les repères',
    list: 'Liste',
    pinCount_one: '{{count, number}} repère',
    pinCount_other: '{{count, number}} repères',
    scanCount: '{{count, number}} scans',
    scansHere: '{{count, number}} scans ici',
  },
  pin: {
    age: 'Localisé {{age}}',
    message: 'Message reçu',
    latestMessage: 'Dernier : {{message}}',
    reply: 'Répondre',
    write: 'Écrire un message',
    viewConversation: 'Voir la conversation',
    copyCoordinates: 'Copier les coordonnées',
    coordinatesCopied: 'Coordonnées copiées',
  },
  history: {
    emptyTitle: 'Aucun scan pour l’instant',
    emptyMessage:
      'Chaque scan de vos étiquettes apparaît ici. Essayez : approchez une étiquette d’un téléphone.',
    showItems: 'Voir mes objets',
  },
  item: {
    emptyTitle: 'Aucun scan pour l’instant',
    emptyMessage: 'Les scans de son étiquette apparaîtront ici.',
    noTagMessage: 'Associez une étiquette pour qu’on puisse la scanner.',
  },
};
