item-without-colour =
    { $type ->
        [suitcase] حقيبة سفر
        [bag] حقيبة
        [bike] دراجة
        [scooter] سكوتر
        [backpack] حقيبة ظهر
        [camera] كاميرا
       *[other] غرض
    }

item-with-colour =
    { $type ->
        [suitcase] حقيبة سفر { colour-feminine }
        [bag] حقيبة { colour-feminine }
        [bike] دراجة { colour-feminine }
        [scooter] سكوتر { colour-masculine }
        [backpack] حقيبة ظهر { colour-feminine }
        [camera] كاميرا { colour-feminine }
       *[other] غرض { colour-masculine }
    }

colour-masculine =
    { $colour ->
        [black] أسود
        [grey] رمادي
        [white] أبيض
        [beige] بيج
        [brown] بني
        [red] أحمر
        [orange] برتقالي
        [yellow] أصفر
        [green] أخضر
        [blue] أزرق
        [purple] بنفسجي
       *[pink] وردي
    }

colour-feminine =
    { $colour ->
        [black] سوداء
        [grey] رمادية
        [white] بيضاء
        [beige] بيج
        [brown] بنية
        [red] حمراء
        [orange] برتقالية
        [yellow] صفراء
        [green] خضراء
        [blue] زرقاء
        [purple] بنفسجية
       *[pink] وردية
    }
