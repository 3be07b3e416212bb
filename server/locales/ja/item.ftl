item-without-colour =
    { $type ->
        [suitcase] スーツケース
        [bag] バッグ
        [bike] 自転車
        [scooter] キックボード
        [backpack] リュック
        [camera] カメラ
       *[other] 持ち物
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-name }スーツケース
        [bag] { colour-name }バッグ
        [bike] { colour-name }自転車
        [scooter] { colour-name }キックボード
        [backpack] { colour-name }リュック
        [camera] { colour-name }カメラ
       *[other] { colour-name }持ち物
    }

colour-name =
    { $colour ->
        [black] 黒い
        [grey] グレーの
        [white] 白い
        [beige] ベージュの
        [brown] 茶色の
        [red] 赤い
        [orange] オレンジ色の
        [yellow] 黄色い
        [green] 緑の
        [blue] 青い
        [purple] 紫の
       *[pink] ピンクの
    }
