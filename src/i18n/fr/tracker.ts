import type { tracker as english } from '../en/tracker';
import type { Translation } from '../translation';

export const tracker: Translation<typeof english> = {
  serial: 'N° de série {{serial}}',
  assignedTo: 'Le traceur est sur',
  since: 'Depuis {{day}}, {{time}}',
  unassigned: 'Sur aucun objet',
  chooseItem: 'Indiquez ci-dessous où vous l’avez placé.',
  showLocation: 'Voir sa position en direct',
  pickNamed: 'Dans Localiser, choisissez « {{name}} ».',
  pickUnnamed: 'Ouvre Localiser. Choisissez votre traceur dans Objets.',
  renameReminder: 'Localiser l’appelle peut-être encore « {{name}} ». Pensez à l’y renommer.',
  nameReminder: 'Nommez-le aussi « {{name}} » dans Localiser.',
  moveTitle: 'Déplacer le traceur vers',
  moveHere: 'Placer ici',
  moveTo: 'Placer ici : {{name}}',
  moved: 'Traceur placé sur {{name}}. Pensez à le renommer dans Localiser.',
  addItem: 'Ajouter un objet',
  addItemHint: 'Vous y placerez le traceur d’un seul geste.',
  options: 'Ce traceur',
  register: 'Enregistrer un traceur',
  setUp: 'Configurer dans Localiser',
  setUpHint: 'Pour le jumeler, touchez + dans Objets.',
  editSerial: 'Modifier le n° de série',
  remove: 'Retirer le traceur',
  removeTitle: 'Retirer ce traceur ?',
  removeMessage:
    'Son numéro de série et son historique sont supprimés de Revoir. Il reste jumelé dans Localiser.',
  removed: 'Traceur retiré',
  log: {
    title: 'Historique',
    openPeriod: 'Depuis le {{start}}',
    closedPeriod: '{{start}} – {{end}}',
    deletedItem: 'Objet supprimé',
  },
  noFindMy: {
    title: 'Localiser n’est pas sur ce téléphone',
    message:
      'La position du traceur ne s’affiche que dans l’app Localiser d’Apple, sur iPhone, iPad ou Mac. Vous pouvez tout de même noter ici sur quel objet il se trouve.',
  },
  empty: {
    title: 'Ajoutez votre traceur',
    message: 'Passez un traceur d’un objet à l’autre, et sachez toujours lequel le porte.',
    pairStep: 'Jumelez le traceur dans l’app Localiser.',
    serialStep: 'Saisissez ici son numéro de série.',
    assignStep: 'Choisissez l’objet qui le porte.',
  },
  form: {
    serial: 'Numéro de série',
    serialHint: 'Il figure sur le traceur ou sa boîte, et dans Localiser.',
    missingSerial: 'Saisissez le numéro de série.',
    willAssign: 'Le traceur sera placé sur cet objet.',
    privacy:
      'Sa position reste dans Localiser, chiffrée de bout en bout. Revoir ne la reçoit jamais.',
    saved: 'Traceur enregistré',
  },
};
