item-without-colour =
    { $type ->
        [suitcase] Suitcase
        [bag] Bag
        [bike] Bike
        [scooter] Scooter
        [backpack] Backpack
        [camera] Camera
       *[other] Item
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-name } suitcase
        [bag] { colour-name } bag
        [bike] { colour-name } bike
        [scooter] { colour-name } scooter
        [backpack] { colour-name } backpack
        [camera] { colour-name } camera
       *[other] { colour-name } item
    }

colour-name =
    { $colour ->
        [black] Black
        [grey] Grey
        [white] White
        [beige] Beige
        [brown] Brown
        [red] Red
        [orange] Orange
        [yellow] Yellow
        [green] Green
        [blue] Blue
        [purple] Purple
       *[pink] Pink
    }
