item-without-colour =
    { $type ->
        [suitcase] 여행 가방
        [bag] 가방
        [bike] 자전거
        [scooter] 킥보드
        [backpack] 배낭
        [camera] 카메라
       *[other] 물건
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-name } 여행 가방
        [bag] { colour-name } 가방
        [bike] { colour-name } 자전거
        [scooter] { colour-name } 킥보드
        [backpack] { colour-name } 배낭
        [camera] { colour-name } 카메라
       *[other] { colour-name } 물건
    }

colour-name =
    { $colour ->
        [black] 검은색
        [grey] 회색
        [white] 흰색
        [beige] 베이지색
        [brown] 갈색
        [red] 빨간색
        [orange] 주황색
        [yellow] 노란색
        [green] 초록색
        [blue] 파란색
        [purple] 보라색
       *[pink] 분홍색
    }
