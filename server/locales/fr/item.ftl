item-without-colour =
    { $type ->
        [suitcase] Valise
        [bag] Sac
        [bike] Vélo
        [scooter] Trottinette
        [backpack] Sac à dos
        [camera] Appareil photo
       *[other] Objet
    }

item-with-colour =
    { $type ->
        [suitcase] Valise { colour-feminine }
        [bag] Sac { colour-masculine }
        [bike] Vélo { colour-masculine }
        [scooter] Trottinette { colour-feminine }
        [backpack] Sac à dos { colour-masculine }
        [camera] Appareil photo { colour-masculine }
       *[other] Objet { colour-masculine }
    }

colour-masculine =
    { $colour ->
        [black] noir
        [grey] gris
        [white] blanc
        [beige] beige
        [brown] marron
        [red] rouge
        [orange] orange
        [yellow] jaune
        [green] vert
        [blue] bleu
        [purple] violet
       *[pink] rose
    }

colour-feminine =
    { $colour ->
        [black] noire
        [grey] grise
        [white] blanche
        [beige] beige
        [brown] marron
        [red] rouge
        [orange] orange
        [yellow] jaune
        [green] verte
        [blue] bleue
        [purple] violette
       *[pink] rose
    }
