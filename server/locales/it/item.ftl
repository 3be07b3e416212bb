item-without-colour =
    { $type ->
        [suitcase] Valigia
        [bag] Borsa
        [bike] Bicicletta
        [scooter] Monopattino
        [backpack] Zaino
        [camera] Fotocamera
       *[other] Oggetto
    }

item-with-colour =
    { $type ->
        [suitcase] Valigia { colour-feminine }
        [bag] Borsa { colour-feminine }
        [bike] Bicicletta { colour-feminine }
        [scooter] Monopattino { colour-masculine }
        [backpack] Zaino { colour-masculine }
        [camera] Fotocamera { colour-feminine }
       *[other] Oggetto { colour-masculine }
    }

colour-masculine =
    { $colour ->
        [black] nero
        [grey] grigio
        [white] bianco
        [beige] beige
        [brown] marrone
        [red] rosso
        [orange] arancione
        [yellow] giallo
        [green] verde
        [blue] blu
        [purple] viola
       *[pink] rosa
    }

colour-feminine =
    { $colour ->
        [black] nera
        [grey] grigia
        [white] bianca
        [beige] beige
        [brown] marrone
        [red] rossa
        [orange] arancione
        [yellow] gialla
        [green] verde
        [blue] blu
        [purple] viola
       *[pink] rosa
    }
