import type { FormatLabel, GuideText } from './chapters';

export const createFrenchText = (label: FormatLabel): GuideText => ({
  introduction: {
    title: 'Revoir en trois temps',
    steps: [
      { title: 'Vous étiquetez', text: 'L’étiquette n’a pas besoin de pile.' },
      { title: 'On la scanne', text: 'Sans application ni compte.' },
      { title: 'Vous le revoyez', text: 'Une alerte arrive, vous répondez.' },
    ],
  },
  contentsTitle: 'Sommaire',
  chapters: {
    account: {
      title: 'Créer votre compte',
      text: 'Vous décidez de ce qu’un scan révèle de vous. Au départ : rien.',
      steps: [
        `Touchez ${label('auth.signIn.createAccount')} et saisissez un e-mail et un mot de passe, ou continuez avec Apple.`,
        'Indiquez votre nom. Ajoutez si vous le souhaitez un numéro ou un e-mail de contact, et activez leur affichage.',
        `Touchez ${label('onboarding.continue')} et autorisez les notifications.`,
      ],
      note: `${label('auth.signIn.forgotPassword')} vous envoie un code à 6 chiffres, valable une fois pendant 30 minutes.`,
    },
    items: {
      title: 'Ajouter vos objets',
      text: 'L’accueil montre chaque objet avec son statut, son dernier scan et son vol.',
      steps: [
        `Touchez ${label('dashboard.addItem')}, choisissez un type et une couleur, puis donnez-lui un nom.`,
        'Ajoutez une photo et, une fois à l’aéroport, le numéro de votre reçu de bagage. Ils servent au comptoir.',
        `Touchez ${label('items.form.save')}. Ouvrez sa fiche pour le modifier ou le supprimer.`,
      ],
      note: 'Un scan n’affiche que le type et la couleur. Le nom et la photo restent privés.',
    },
    linkTag: {
      title: 'Associer une étiquette',
      text: 'Une étiquette ne mène à vous qu’une fois associée à un objet. Faites-le dès que vous l’avez.',
      steps: [
        `Ouvrez l’objet et touchez ${label('tags.link.title')}.`,
        'Tenez le haut du téléphone contre l’étiquette jusqu’à ce qu’il vibre.',
        `Pas de NFC ? Touchez ${label('tags.link.typeCode')} et recopiez le code gravé, qui commence par AAA.`,
        'Fixez-la à l’extérieur de l’objet, puis essayez-la avec un autre téléphone.',
      ],
      note: 'Associer le même code à un autre de vos objets le déplace. Le dissocier ou supprimer l’objet le libère : chacun peut alors l’associer.',
    },
    makeTag: {
      title: 'Créer votre étiquette',
      text: 'Sans étiquette gravée, Revoir vous donne un nouveau code. Il faut une connexion.',
      steps: [
        `Dans ${label('tags.link.title')}, touchez ${label('tags.link.makeTag')}.`,
        `${label('tags.make.label')} produit un PDF à découper et à glisser dans un porte-étiquette.`,
        `${label('tags.make.sticker')} inscrit le code sur un NTAG213 ou supérieur, vierge. Éloignez-le du métal.`,
      ],
      note: 'Vous pouvez verrouiller un autocollant contre la réécriture. C’est définitif, pour vous aussi.',
    },
    finder: {
      title: 'Ce qu’affiche un scan',
      text: 'L’étiquette ou le QR code ouvre une page web, en 12 langues, même si votre téléphone est éteint.',
      steps: [
        'La personne voit le type et la couleur de l’objet. Elle peut vous appeler ou vous écrire si vous affichez vos coordonnées.',
        'Elle peut envoyer une phrase toute prête ou son propre message.',
        'Elle peut partager sa position, que personne d’autre ne voit.',
        'Sans NFC, elle peut saisir le code sur le site de Revoir.',
      ],
      note: `Pour voir votre page sans enregistrer de scan, ouvrez ${label('common.tabs.settings')}, puis ${label('settings.sharing.preview')}.`,
    },
    conversation: {
      title: 'Répondre après un scan',
      text: 'Chaque scan vous alerte. Convenez d’un rendez-vous sans échanger vos numéros.',
      steps: [
        'Touchez la notification, ou le message sur la fiche de l’objet.',
        'Envoyez une réponse rapide, lue dans la langue de la personne, ou votre propre texte, qui n’est pas traduit.',
        'Elle vous lit sur la page de l’étiquette, ou plus tard grâce à son lien.',
        `Pour finir, touchez ${label('conversation.close.action')} dans le menu. Elle est aussi close après 30 jours sans message.`,
      ],
      note: 'Retrouvez-vous dans un lieu public, comme un service bagages ou une réception d’hôtel. N’envoyez jamais d’argent ni de mot de passe.',
    },
    map: {
      title: 'Suivre les scans',
      text: `L’onglet ${label('common.tabs.scans')} conserve tous les scans de vos étiquettes.`,
      steps: [
        `${label('scans.views.map')} place un repère par position partagée. Touchez-le pour voir l’heure, la précision et le message.`,
        `${label('scans.views.history')} liste tous les scans, avec ou sans position.`,
        'Filtrez par objet, ou sur les 7 ou 30 derniers jours.',
      ],
      note: 'Un repère indique où était la personne à cet instant. Ce n’est pas une position en direct.',
    },
    loss: {
      title: 'Déclarer une perte',
      text: 'Un seul geste ajoute un bandeau rouge à la page de l’étiquette et rend ses alertes urgentes.',
      steps: [
        `Ouvrez l’objet et touchez ${label('items.reportLost')}.`,
        'Ajoutez si besoin une note et le dernier lieu connu. Ils restent privés.',
        `Une fois l’objet récupéré, touchez ${label('items.markFound')}, puis ${label('items.backToNormal')}.`,
      ],
      note: 'Cette déclaration ne prévient ni la compagnie aérienne ni la police. Si une compagnie a perdu votre bagage, suivez le chapitre suivant avant de quitter l’aéroport.',
    },
    claim: {
      title: 'Réclamer à la compagnie',
      text: `Ouvrez l’objet perdu et touchez ${label('items.actions.claim')}.`,
      steps: [
        'Montrez la fiche au comptoir, même hors ligne.',
        `Touchez ${label('claim.start')} et notez la référence du dossier. Revoir vous rappelle les délais.`,
        'Suivez les étapes pour partager la position du traceur depuis Localiser.',
        'Notez le jour du retour : le délai de réclamation en dépend.',
        `${label('claim.savePdf')} produit un récapitulatif sans positions ni messages reçus.`,
      ],
      note: 'Selon la Convention de Montréal, réclamez par écrit sous 7 jours après réception d’un bagage abîmé, 21 jours s’il était retardé. Après 21 jours d’absence, il est réputé perdu. À titre indicatif : vérifiez les conditions de la compagnie.',
    },
    flights: {
      title: 'Suivre vos vols',
      text: 'Statut, horaires, terminal et porte s’affichent avec les bagages qui vous accompagnent.',
      steps: [
        `Dans ${label('common.tabs.flights')}, touchez ${label('flights.add')}, puis saisissez son numéro et sa date de départ.`,
        'Choisissez votre trajet s’il y en a plusieurs, puis les objets à bord.',
        'De 24 heures avant le départ à 24 heures après, il s’actualise toutes les 15 minutes à l’écran. Tirez vers le bas pour l’actualiser.',
      ],
      note: `Les heures sont celles de chaque aéroport. Sans informations de vol, touchez ${label('flights.form.enterManually')} : ce vol n’aura pas de suivi en direct.`,
    },
    tracker: {
      title: 'Déplacer votre traceur',
      text: 'Un traceur Localiser donne une position en direct. Revoir retient quel objet le porte.',
      steps: [
        `Jumelez-le dans Localiser d’Apple. Dans ${label('common.tabs.tracker')}, touchez ${label('tracker.register')} et saisissez son numéro de série.`,
        `Quand il change d’objet, touchez ${label('tracker.moveHere')}. L’historique garde chaque déplacement.`,
        `${label('tracker.showLocation')} ouvre Localiser. Choisissez le traceur sous Objets.`,
      ],
      note: 'Localiser garde son propre nom pour le traceur. Renommez-le après un déplacement.',
    },
    offline: {
      title: 'Sans connexion',
      text: 'Vos objets, vos scans récents, vos vols et votre fiche bagage restent sur le téléphone.',
      steps: [
        `Continuez à modifier, répondre et déclarer. Chaque modification est marquée ${label('common.pending')}.`,
        'Ouvrez Revoir une fois en ligne : il les envoie.',
        `Une modification refusée est marquée ${label('common.notSaved')}. À vous de la corriger ou de l’abandonner.`,
      ],
      note: 'Une perte en attente n’apparaît pas lors d’un scan. La déconnexion efface les modifications en attente : Revoir vous prévient avant.',
    },
    settings: {
      title: 'Réglages et données',
      text: 'Choisissez ce qu’affiche un scan, vos alertes, la langue et l’apparence.',
      steps: [
        `Les ${label('settings.emailAlerts.title')} arrivent même sans notifications. Un code confirme votre adresse.`,
        `${label('settings.export.title')} produit un fichier JSON.`,
        `${label('settings.deletion.title')} efface tout et libère vos étiquettes, après la saisie de DELETE.`,
      ],
      note: 'La suppression est immédiate et définitive. Les sauvegardes expirent sous 30 jours.',
    },
  },
  limits: {
    title: 'Les limites de Revoir',
    text: 'À connaître avant de partir.',
    topics: [
      {
        title: 'Une étiquette n’est pas un traceur',
        text: 'Elle ne signale rien tant qu’un téléphone connecté ne la scanne pas, et ne donne une position qu’avec l’accord de la personne.',
      },
      {
        title: 'La position en direct reste dans Localiser',
        text: 'Elle est chiffrée de bout en bout et Revoir ne la reçoit jamais. Il faut un appareil Apple, et un compte n’a qu’un traceur.',
      },
      {
        title: 'Un code court peut se deviner',
        text: 'Revoir freine les tentatives, mais tenez pour publiques les coordonnées affichées. Si un inconnu associe votre étiquette avant vous, l’équipe de votre service Revoir peut la libérer.',
      },
      {
        title: 'Revoir ne contacte aucune compagnie',
        text: 'La déclaration et la réclamation vous reviennent. Certaines compagnies ne laissent que 48 heures pour déclarer.',
      },
      {
        title: 'Une alerte peut tarder',
        text: 'Votre téléphone peut la retenir, et après 30 scans d’une étiquette en une heure, la plupart sont silencieuses. L’historique garde tout.',
      },
      {
        title: 'Certaines fonctions dépendent du service',
        text: 'Notifications, e-mails, vols en direct et connexion avec Apple doivent y être configurés.',
      },
      {
        title: 'Capacités',
        text: '500 objets et 1 000 vols par compte, 100 messages par conversation, 500 caractères par message.',
      },
    ],
  },
});
