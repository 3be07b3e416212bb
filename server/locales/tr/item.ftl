item-without-colour =
    { $type ->
        [suitcase] Valiz
        [bag] Çanta
        [bike] Bisiklet
        [scooter] Scooter
        [backpack] Sırt çantası
        [camera] Fotoğraf makinesi
       *[other] Eşya
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-name } valiz
        [bag] { colour-name } çanta
        [bike] { colour-name } bisiklet
        [scooter] { colour-name } scooter
        [backpack] { colour-name } sırt çantası
        [camera] { colour-name } fotoğraf makinesi
       *[other] { colour-name } eşya
    }

colour-name =
    { $colour ->
        [black] Siyah
        [grey] Gri
        [white] Beyaz
        [beige] Bej
        [brown] Kahverengi
        [red] Kırmızı
        [orange] Turuncu
        [yellow] Sarı
        [green] Yeşil
        [blue] Mavi
        [purple] Mor
       *[pink] Pembe
    }
