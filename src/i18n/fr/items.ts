import type { items as english } from '../en/items';
import type { Translation } from '../translation';

export const items: Translation<typeof english> = {
  form: {
    addTitle: 'Ajouter un objet',
    editTitle: 'Modifier l’objet',
    type: 'Type',
    name: 'Nom',
    namePlaceholder: 'Comment vous l’appelez',
    nameRequired: 'Donnez un nom à cet objet.',
    colour: 'Couleur',
    receiptNumber: 'N° de reçu bagage',
    receiptNumberInvalid: 'Saisissez de 4 à 20 lettres et chiffres.',
    save: 'Enregistrer l’objet',
    saveAndMakeTag: 'Enregistrer et créer l’étiquette',
  },
  tooLong: '{{limit}} caractères au maximum. Vous en avez saisi {{characterCount}}.',
  photo: {
    label: 'Photo',
    add: 'Ajouter une photo',
    change: 'Changer la photo',
    privacy: 'Visible par vous uniquement. Utile au service bagages.',
    camera: 'Prendre une photo',
    library: 'Choisir dans la galerie',
    remove: 'Retirer la photo',
    cameraDenied:
      'Revoir n’a pas accès à l’appareil photo. Autorisez-le, ou choisissez une photo existante.',
    libraryDenied: 'Revoir n’a pas accès à vos photos. Autorisez-le, ou prenez une nouvelle photo.',
  },
  tagField: {
    scanOrType: 'Scannez-la ou saisissez son code',
    linked: 'Associée. Touchez pour la remplacer',
    linksOnSave: 'Sera associée à l’enregistrement',
    refused: 'Non associée. Touchez pour en changer',
    savedWithoutTag:
      'Votre objet est enregistré sans elle. Essayez une autre étiquette, ou retirez celle-ci.',
    ownTag: 'Votre propre étiquette',
    ownTagNext: 'À créer juste après l’enregistrement',
    remove: 'Retirer cette étiquette',
  },
  receipt: 'Reçu {{receiptNumber}}',
  lostSince: 'Perdu depuis le {{date}}',
  reportLost: 'Déclarer perdu',
  markFound: 'Marquer comme retrouvé',
  backToNormal: 'Revenir à la normale',
  pendingStatus: {
    lostTitle: 'Pas encore visible par qui le trouve',
    lostMessage:
      'Votre déclaration de perte est enregistrée sur ce téléphone et partira dès qu’il sera en ligne.',
    clearedTitle: 'Il peut encore apparaître comme perdu',
    clearedMessage:
      'Ce changement est enregistré sur ce téléphone et partira dès qu’il sera en ligne.',
  },
  actions: {
    claim: 'Aide bagage',
    linkFlight: 'Lier un vol',
    tracker: 'Traceur',
    assignTracker: 'Placer le traceur ici',
    hasTracker: 'Traceur ici',
  },
  loss: {
    title: 'Déclaration de perte',
    addDetails: 'Ajouter une note ou un lieu',
    addDetailsHint: 'Facultatif. Visible par vous uniquement',
    lastKnownLocation: 'Dernier lieu connu',
    lastKnownLocationPlaceholder: 'Aéroport, train, hôtel…',
    note: 'Note',
    notePlaceholder: 'Ce qui s’est passé, à qui vous avez parlé…',
    privacy:
      'Ces informations sont facultatives et privées. La personne qui trouve l’objet ne les voit jamais.',
    airline: 'Perdu par une compagnie aérienne ?',
    airlineHint: 'Cette déclaration ne prévient aucune compagnie. Voyez la marche à suivre',
    openClaim: 'Réclamation en cours',
    openClaimHint: 'Votre fiche pour le comptoir et vos délais',
  },
  deletion: {
    title: 'Supprimer cet objet ?',
    message: '« {{name}} », ses scans et ses messages seront supprimés définitivement.',
    confirm: 'Supprimer l’objet',
    done: 'Objet supprimé',
  },
  missing: {
    header: 'Objet',
    title: 'Cet objet a été supprimé',
    message: 'Il a été retiré de votre compte, peut-être depuis un autre téléphone.',
    showItems: 'Voir mes objets',
  },
};
