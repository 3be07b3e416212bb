item-without-colour =
    { $type ->
        [suitcase] Koffer
        [bag] Tasche
        [bike] Fahrrad
        [scooter] Roller
        [backpack] Rucksack
        [camera] Kamera
       *[other] Gegenstand
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-masculine } Koffer
        [bag] { colour-feminine } Tasche
        [bike] { colour-neuter } Fahrrad
        [scooter] { colour-masculine } Roller
        [backpack] { colour-masculine } Rucksack
        [camera] { colour-feminine } Kamera
       *[other] { colour-masculine } Gegenstand
    }

colour-masculine =
    { $colour ->
        [black] Schwarzer
        [grey] Grauer
        [white] Weißer
        [beige] Beigefarbener
        [brown] Brauner
        [red] Roter
        [orange] Orangefarbener
        [yellow] Gelber
        [green] Grüner
        [blue] Blauer
        [purple] Violetter
       *[pink] Rosafarbener
    }

colour-feminine =
    { $colour ->
        [black] Schwarze
        [grey] Graue
        [white] Weiße
        [beige] Beigefarbene
        [brown] Braune
        [red] Rote
        [orange] Orangefarbene
        [yellow] Gelbe
        [green] Grüne
        [blue] Blaue
        [purple] Violette
       *[pink] Rosafarbene
    }

colour-neuter =
    { $colour ->
        [black] Schwarzes
        [grey] Graues
        [white] Weißes
        [beige] Beigefarbenes
        [brown] Braunes
        [red] Rotes
        [orange] Orangefarbenes
        [yellow] Gelbes
        [green] Grünes
        [blue] Blaues
        [purple] Violettes
       *[pink] Rosafarbenes
    }
