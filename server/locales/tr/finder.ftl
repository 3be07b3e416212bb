## Every page

language-name = Türkçe
language-menu = Dil

## Item

lost-banner = Bu eşya kayıp olarak bildirildi
item-thanks = Okuttuğunuz için teşekkürler. Sahibine dönmesine yardım edebilirsiniz.
contact-call = Ara
contact-text = SMS
contact-email = E-posta

## Message form

form-heading = Sahibine nerede olduğunu bildirin
form-heading-reply = Sahibine yazın
message-label = Mesaj
message-placeholder = Mesaj ekleyin (isteğe bağlı)
send = Gönder
location-share = Konumumu paylaş
location-hint = İsteğe bağlı. Yalnızca sahibi görür.
location-pending = Konumunuz bulunuyor…
location-shared = Konum, sahibiyle paylaşıldı.
location-denied = Tarayıcınız izin vermedi. Yeri mesajınızda tarif edebilirsiniz.
location-unavailable = Konumunuz bulunamadı. Yeri mesajınızda tarif edebilirsiniz.
location-unsent = Konumunuz henüz gönderilmedi. Yeniden denemek için Gönder’e basın.

## Preset messages

preset-at-baggage-office = Bagaj ofisinde
preset-with-finder = Eşya bende
preset-at-hotel-reception = Otel resepsiyonunda
preset-with-police = Polise teslim edildi
preset-thank-you = Teşekkür ederim
preset-keep-it-safe = Lütfen güvenli bir yerde saklayın
preset-on-my-way = Yoldayım
preset-call-me = Beni arayın

## Conversation

confirmation = Teşekkürler. Sahibi bunu uygulamasında görebilir.
conversation-heading = Yazışma
sender-finder = Siz
sender-owner = Sahibi
conversation-link-hint = Sahibinin yanıtını daha sonra okumak için bu bağlantıyı saklayın.
conversation-link = Bu yazışmanın bağlantısı
conversation-earlier = Önceki yazışmanızı açın
conversation-closed = Bu yazışma kapandı. Yardımınız için teşekkürler.

## Form errors

error-message-too-long = Mesajınız 500 karakteri aşıyor. Lütfen kısaltın.
error-message-invalid = Mesajınız okunamadı. Kontrol edip yeniden gönderin.
error-location-invalid = Konumunuz okunamadı. Yeniden paylaşın ya da konumsuz gönderin.
error-conversation-full = Bu yazışma 100 mesaja ulaştı. Yenisini başlatmak için etiketi tekrar okutun.
error-conversation-closed = Bu yazışma kapandığı için mesajınız gönderilmedi.
error-code-invalid = Kod, AAA- ve ardından gelen 4 ila 8 harf veya rakamdan oluşur.

## Home page

home-heading = Bir şey mi buldunuz?
home-text = Sahibine ulaşmak için etiketteki kodu yazın. Uygulama ya da hesap gerekmez.
code-label = Etiket kodu
continue = Devam

## Notices

unknown-tag-heading = Bu etiket kayıtlı değil
unknown-tag-text = Kodu kontrol edin. Doğruysa eşyayı en yakın kayıp eşya bürosuna teslim edin. Etiket sizinse Revoir uygulamasında bağlayın.
not-found-heading = Bu bağlantı çalışmıyor
not-found-text = Eksik olabilir ya da sahibi eşyayı kaldırmış olabilir. Etiketi tekrar okutun veya kodunu yazın.
rate-limited-heading = Çok fazla istek
too-many-loads-text = Ağınız bir dakikada 120’den fazla sayfa açtı. Bir dakika bekleyin ya da mobil veriye geçin.
too-many-posts-text = Ağınız bir dakikada 20’den fazla mesaj gönderdi. Mesajınız aşağıda duruyor: bir dakika sonra yeniden gönderin.
too-many-codes-text = Ağınız 10 dakikada 20 bilinmeyen kod denediği için ayrıntılar şimdilik gizli. Yine de yazabilirsiniz: etiket kayıtlıysa sahibi mesajınızı alır.
sent-heading = Teşekkürler
sent-text = Etiket kayıtlıysa mesajınız sahibine ulaştı. Yanıtı okumak için 10 dakika sonra etiketi tekrar okutun.
unavailable-heading = Revoir’a şu an ulaşılamıyor
unavailable-text = Lütfen bu sayfayı açık tutun: kendiliğinden yeniden dener. Bekleyemiyorsanız eşyayı en yakın kayıp eşya bürosuna teslim edin.
unsent-text = Mesajınız gönderilmedi. Aşağıda duruyor: birazdan yeniden gönderin.
try-again = Yeniden dene
