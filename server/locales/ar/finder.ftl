## Every page

language-name = العربية
language-menu = اللغة

## Item

lost-banner = تم الإبلاغ عن فقدان هذا الغرض
item-thanks = شكرًا على مسح البطاقة. يمكنك مساعدة المالك.
contact-call = اتصال
contact-text = رسالة
contact-email = بريد

## Message form

form-heading = أخبر المالك بمكانه
form-heading-reply = اكتب إلى المالك
message-label = الرسالة
message-placeholder = أضف رسالة (اختياري)
send = إرسال
location-share = مشاركة موقعي
location-hint = اختياري. لا يراه إلا المالك.
location-pending = جارٍ تحديد موقعك…
location-shared = تمت مشاركة الموقع مع المالك.
location-denied = لم يسمح متصفحك بذلك. يمكنك وصف المكان في رسالتك.
location-unavailable = تعذّر تحديد موقعك. يمكنك وصف المكان في رسالتك.
location-unsent = لم يُرسَل موقعك بعد. اضغط على إرسال للمحاولة مجددًا.

## Preset messages

preset-at-baggage-office = في مكتب الأمتعة
preset-with-finder = إنه معي
preset-at-hotel-reception = في استقبال الفندق
preset-with-police = لدى الشرطة
preset-thank-you = شكرًا لك
preset-keep-it-safe = أرجو الاحتفاظ به في مكان آمن
preset-on-my-way = أنا في الطريق
preset-call-me = اتصل بي

## Conversation

confirmation = شكرًا لك. يمكن للمالك رؤية ذلك في تطبيقه.
conversation-heading = المحادثة
sender-finder = أنت
sender-owner = المالك
conversation-link-hint = احتفظ بهذا الرابط لقراءة رد المالك لاحقًا.
conversation-link = رابط هذه المحادثة
conversation-earlier = افتح محادثتك السابقة
conversation-closed = أُغلقت هذه المحادثة. شكرًا على مساعدتك.

## Form errors

error-message-too-long = رسالتك أطول من 500 حرف. يرجى اختصارها.
error-message-invalid = تعذّرت قراءة رسالتك. راجعها وأرسلها مجددًا.
error-location-invalid = تعذّرت قراءة موقعك. شاركه مجددًا أو أرسل من دونه.
error-conversation-full = بلغت هذه المحادثة 100 رسالة. امسح البطاقة مجددًا لبدء محادثة جديدة.
error-conversation-closed = أُغلقت هذه المحادثة، لذا لم تُرسَل رسالتك.
error-code-invalid = يبدأ الرمز بالأحرف AAA ثم شرطة ثم 4 إلى 8 أحرف أو أرقام.

## Home page

home-heading = هل عثرت على شيء؟
home-text = اكتب الرمز الموجود على البطاقة للتواصل مع المالك، دون تطبيق أو حساب.
code-label = رمز البطاقة
continue = متابعة

## Notices

unknown-tag-heading = هذه البطاقة غير مسجّلة
unknown-tag-text = تحقق من الرمز. إن كان صحيحًا فسلّم الغرض إلى أقرب مكتب مفقودات. وإن كانت البطاقة لك فاربطها في تطبيق Revoir.
not-found-heading = هذا الرابط لا يعمل
not-found-text = قد يكون ناقصًا أو أن المالك حذف الغرض. امسح البطاقة مجددًا أو اكتب رمزها.
rate-limited-heading = طلبات كثيرة جدًا
too-many-loads-text = فتحت شبكتك أكثر من 120 صفحة في دقيقة. انتظر دقيقة أو استخدم بيانات الجوال.
too-many-posts-text = أرسلت شبكتك أكثر من 20 رسالة في دقيقة. رسالتك محفوظة أدناه: انتظر دقيقة ثم أرسلها مجددًا.
too-many-codes-text = جرّبت شبكتك 20 رمزًا غير معروف خلال 10 دقائق، لذا أُخفيت التفاصيل مؤقتًا. ما زال بإمكانك الكتابة: إن كانت البطاقة مسجّلة فستصل رسالتك إلى مالكها.
sent-heading = شكرًا لك
sent-text = إن كانت البطاقة مسجّلة فقد وصلت رسالتك إلى مالكها. امسحها مجددًا بعد 10 دقائق لقراءة الرد.
unavailable-heading = الخدمة غير متاحة مؤقتًا
unavailable-text = أبقِ هذه الصفحة مفتوحة، فستعيد المحاولة تلقائيًا. إن تعذّر عليك الانتظار فسلّم الغرض إلى أقرب مكتب مفقودات.
unsent-text = لم تُرسَل رسالتك. وهي محفوظة أدناه: أرسلها مجددًا بعد قليل.
try-again = حاول مجددًا
