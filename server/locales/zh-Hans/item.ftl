item-without-colour =
    { $type ->
        [suitcase] 行李箱
        [bag] 包
        [bike] 自行车
        [scooter] 滑板车
        [backpack] 背包
        [camera] 相机
       *[other] 物品
    }

item-with-colour =
    { $type ->
        [suitcase] { colour-name }行李箱
        [bag] { colour-name }包
        [bike] { colour-name }自行车
        [scooter] { colour-name }滑板车
        [backpack] { colour-name }背包
        [camera] { colour-name }相机
       *[other] { colour-name }物品
    }

colour-name =
    { $colour ->
        [black] 黑色
        [grey] 灰色
        [white] 白色
        [beige] 米色
        [brown] 棕色
        [red] 红色
        [orange] 橙色
        [yellow] 黄色
        [green] 绿色
        [blue] 蓝色
        [purple] 紫色
       *[pink] 粉色
    }
