item-without-colour =
    { $type ->
        [suitcase] Maleta
        [bag] Bolso
        [bike] Bicicleta
        [scooter] Patinete
        [backpack] Mochila
        [camera] Cámara
       *[other] Objeto
    }

item-with-colour =
    { $type ->
        [suitcase] Maleta { colour-feminine }
        [bag] Bolso { colour-masculine }
        [bike] Bicicleta { colour-feminine }
        [scooter] Patinete { colour-masculine }
        [backpack] Mochila { colour-feminine }
        [camera] Cámara { colour-feminine }
       *[other] Objeto { colour-masculine }
    }

colour-masculine =
    { $colour ->
        [black] negro
        [grey] gris
        [white] blanco
        [beige] beis
        [brown] marrón
        [red] rojo
        [orange] naranja
        [yellow] amarillo
        [green] verde
        [blue] azul
        [purple] morado
       *[pink] rosa
    }

colour-feminine =
    { $colour ->
        [black] negra
        [grey] gris
        [white] blanca
        [beige] beis
        [brown] marrón
        [red] roja
        [orange] naranja
        [yellow] amarilla
        [green] verde
        [blue] azul
        [purple] morada
       *[pink] rosa
    }
