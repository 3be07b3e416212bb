item-without-colour =
    { $type ->
        [suitcase] Mala
        [bag] Bolsa
        [bike] Bicicleta
        [scooter] Patinete
        [backpack] Mochila
        [camera] Câmera
       *[other] Objeto
    }

item-with-colour =
    { $type ->
        [suitcase] Mala { colour-feminine }
        [bag] Bolsa { colour-feminine }
        [bike] Bicicleta { colour-feminine }
        [scooter] Patinete { colour-masculine }
        [backpack] Mochila { colour-feminine }
        [camera] Câmera { colour-feminine }
       *[other] Objeto { colour-masculine }
    }

colour-masculine =
    { $colour ->
        [black] preto
        [grey] cinza
        [white] branco
        [beige] bege
        [brown] marrom
        [red] vermelho
        [orange] laranja
        [yellow] amarelo
        [green] verde
        [blue] azul
        [purple] roxo
       *[pink] rosa
    }

colour-feminine =
    { $colour ->
        [black] preta
        [grey] cinza
        [white] branca
        [beige] bege
        [brown] marrom
        [red] vermelha
        [orange] laranja
        [yellow] amarela
        [green] verde
        [blue] azul
        [purple] roxa
       *[pink] rosa
    }
