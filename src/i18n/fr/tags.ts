import type { tags as english } from '../en/tags';
import type { Translation } from '../translation';

export const tags: Translation<typeof english> = {
  title: 'Étiquette',
  forItem: 'Pour',
  notLinkedYet: 'Associée à votre retour en ligne',
  link: {
    title: 'Associer une étiquette',
    missingHint: 'Sans elle, personne ne peut vous joindre',
    prompt: 'Tenez le haut du téléphone contre l’étiquette jusqu’à la vibration.',
    ready: 'Prêt à scanner',
    linking: 'Association en cours',
    linkingHint: 'Revoir vérifie le code {{tagCode}}.',
    rejected: 'Étiquette non associée',
    scanAgain: 'Scanner à nouveau',
    typeCode: 'Saisir le code',
    typeCodeHint: 'Il est gravé sur l’étiquette',
    scanTag: 'Scanner l’étiquette',
    scanTagHint: 'Approchez-en votre téléphone',
    makeTag: 'Pas d’étiquette ? Créez-la',
    makeTagHint: 'QR code à imprimer ou autocollant NFC',
    saved: 'Étiquette associée',
    queued: 'L’étiquette sera associée dès votre retour en ligne',
  },
  code: {
    label: 'Code de l’étiquette',
    hint: 'Il commence par AAA et est gravé sur l’étiquette.',
    invalid: 'Un code se compose de AAA- puis de 4 à 8 lettres ou chiffres.',
    submit: 'Associer cette étiquette',
  },
  nfc: {
    turnOn: 'Ouvrir les réglages NFC',
    cancelled: {
      title: 'Scan interrompu',
      message: 'Recommencez quand vous avez l’étiquette sous la main.',
    },
    timeout: {
      title: 'Aucune étiquette détectée',
      message: 'Passez lentement le haut du téléphone dessus. Une coque épaisse peut gêner.',
    },
    connectionFailed: {
      title: 'L’étiquette a bougé',
      message: 'Gardez le téléphone immobile contre l’étiquette jusqu’à la vibration.',
    },
    disabled: {
      title: 'Le NFC est désactivé',
      message: 'Activez-le pour utiliser des étiquettes avec ce téléphone.',
    },
    unsupported: {
      title: 'Ce téléphone n’a pas de NFC',
      message:
        'Il ne peut ni lire ni écrire une puce. La saisie du code et le QR code restent possibles.',
    },
    noUrl: {
      title: 'Rien à lire sur cette puce',
      message:
        'Elle ne contient aucune adresse web. Si elle est vierge, faites-en votre étiquette.',
    },
    noCode: {
      title: 'Étiquette non reconnue',
      message:
        'Son adresse ne contient aucun code. Essayez-en une autre, ou saisissez le code gravé.',
    },
    notBlank: {
      title: 'Cet autocollant n’est pas vierge',
      message: 'Il n’a pas été modifié. Réessayez avec un autocollant vierge.',
    },
    readOnly: {
      title: 'Cet autocollant est verrouillé',
      message: 'Il est en lecture seule et ne peut pas être réécrit. Prenez-en un vierge.',
    },
    tooSmall: {
      title: 'Cet autocollant est trop petit',
      message: 'Sa mémoire ne suffit pas pour l’adresse. Prenez un NTAG213 ou supérieur.',
    },
    notFormattable: {
      title: 'Formatage impossible',
      message: 'Votre téléphone ne peut pas écrire sur ce modèle. Prenez un NTAG213, 215 ou 216.',
    },
    readBackMismatch: {
      title: 'La vérification a échoué',
      message: 'L’adresse relue diffère de celle écrite. Réessayez ou changez d’autocollant.',
    },
    urlMismatch: {
      title: 'Ce n’est pas le même autocollant',
      message: 'Rien n’a été verrouillé. Présentez celui que vous venez d’écrire.',
    },
    lockFailed: {
      title: 'Verrouillage impossible',
      message: 'L’autocollant fonctionne quand même. Certains modèles ne se verrouillent pas.',
    },
  },
  released:
    'L’étiquette {{tagCode}} sera libérée : la scanner ne permettra plus de vous joindre, et n’importe qui pourra l’associer.',
  replace: {
    action: 'Remplacer l’étiquette',
    title: 'Remplacer l’étiquette actuelle ?',
  },
  move: {
    action: 'Déplacer l’étiquette',
    title: 'Déplacer cette étiquette ?',
    message:
      'L’étiquette {{tagCode}} est sur « {{name}} ». Cet objet n’aura plus d’étiquette, mais gardera ses anciens scans.',
  },
  unlink: {
    action: 'Dissocier l’étiquette',
    title: 'Dissocier cette étiquette ?',
    done: 'Étiquette dissociée',
  },
  foreign: {
    title: 'Cette étiquette ne mène pas à Revoir',
    writable:
      'Elle ouvre {{host}} : vous ne recevriez aucune alerte. Réécrivez-la avec l’adresse de Revoir, son code ne change pas.',
    locked:
      'Elle ouvre {{host}} : vous ne recevriez aucune alerte, et elle ne peut pas être réécrite. Ajoutez un QR code portant le même code.',
    rewrite: 'Réécrire l’étiquette',
    later: 'Plus tard',
  },
  make: {
    title: 'Créer votre étiquette',
    heading: 'Faites-la vous-même',
    message: 'Revoir vous attribue un nouveau code, à imprimer ou à écrire sur une puce.',
    label: 'Imprimer un QR code',
    labelHint: 'Lisible par tous les téléphones',
    sticker: 'Écrire un autocollant NFC',
    stickerHint: 'NTAG213 ou supérieur, vierge',
    offline: 'Une connexion est nécessaire pour obtenir un nouveau code.',
  },
  unconfirmed: {
    title: 'En attente de connexion',
    message:
      'Revoir doit d’abord confirmer que {{tagCode}} est bien à vous. La suite s’affichera toute seule.',
  },
  unlinked: {
    title: 'Aucune étiquette associée',
    message: 'Un QR code ou un autocollant nécessite un code associé à cet objet.',
  },
  sticker: {
    title: 'Écrire un autocollant NFC',
    another: 'Écrire un autre autocollant',
    steps: {
      prepare: 'Prenez un autocollant non verrouillé et éloignez-le du métal.',
      hold: 'Touchez « Lancer l’écriture », puis posez le haut du téléphone dessus.',
      wait: 'Ne bougez pas pendant que Revoir écrit l’adresse et la vérifie.',
    },
    address: 'Ce qui sera écrit',
    start: 'Lancer l’écriture',
    ready: 'Prêt à écrire',
    prompt: 'Tenez le haut du téléphone contre l’autocollant jusqu’à la vibration.',
    nothingLinked: 'Rien n’a été associé.',
    overwriteTitle: 'Effacer cet autocollant ?',
    overwriteMessage:
      'Il ouvre {{address}}. Pour remplacer cette adresse, présentez-le une nouvelle fois.',
    overwrite: 'Effacer et écrire',
    writtenTitle: 'Votre autocollant est prêt',
    writtenMessage: 'Collez-le bien en vue, loin du métal.',
    pendingLink: 'Il fonctionnera dès que ce téléphone sera en ligne.',
    printLabel: 'Imprimer aussi un QR code',
    printLabelHint: 'Pour les téléphones sans NFC',
  },
  lock: {
    action: 'Verrouiller l’autocollant',
    hint: 'Facultatif. Empêche de le réécrire',
    title: 'Verrouiller définitivement ?',
    message:
      'C’est irréversible. Personne, pas même vous, ne pourra réécrire ni effacer cet autocollant. Vous pourrez toujours déplacer son code vers un autre objet.',
    confirm: 'Verrouiller définitivement',
    ready: 'Prêt à verrouiller',
    done: 'Autocollant verrouillé',
    doneHint: 'Personne ne peut le réécrire',
  },
  label: {
    title: 'Étiquette à imprimer',
    qrCode: 'QR code de {{address}}',
    copyAddress: 'Copie l’adresse',
    addressCopied: 'Adresse copiée',
    print: 'Imprimer',
    share: 'Partager',
    steps: {
      print: 'Imprimez la page en taille réelle.',
      cut: 'Découpez le format adapté à votre objet.',
      attach: 'Glissez-le dans un porte-étiquette ou couvrez-le d’adhésif transparent.',
    },
    privacy: 'L’étiquette n’affiche ni nom ni coordonnées.',
    finderTitle: 'Objet trouvé ?',
    finderMessage: 'Scannez pour joindre son propriétaire.',
    sheetTitle: 'Étiquettes pour « {{name}} »',
  },
};
