item-without-colour =
    { $type ->
        [suitcase] Koffer
        [bag] Tas
        [bike] Fiets
        [scooter] Step
        [backpack] Rugzak
        [camera] Camera
       *[other] Voorwerp
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-common } koffer
        [bag] { colour-common } tas
        [bike] { colour-common } fiets
        [scooter] { colour-common } step
        [backpack] { colour-common } rugzak
        [camera] { colour-common } camera
       *[other] { colour-neuter } voorwerp
    }

colour-common =
    { $colour ->
        [black] Zwarte
        [grey] Grijze
        [white] Witte
        [beige] Beige
        [brown] Bruine
        [red] Rode
        [orange] Oranje
        [yellow] Gele
        [green] Groene
        [blue] Blauwe
        [purple] Paarse
       *[pink] Roze
    }

colour-neuter =
    { $colour ->
        [black] Zwart
        [grey] Grijs
        [white] Wit
        [beige] Beige
        [brown] Bruin
        [red] Rood
        [orange] Oranje
        [yellow] Geel
        [green] Groen
        [blue] Blauw
        [purple] Paars
       *[pink] Roze
    }
