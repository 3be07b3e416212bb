## Every page

language-name = Português
language-menu = Idioma

## Item

lost-banner = Este objeto foi dado como perdido
item-thanks = Obrigado por escanear. Você pode ajudar o dono.
contact-call = Ligar
contact-text = SMS
contact-email = E-mail

## Message form

form-heading = Diga ao dono onde está
form-heading-reply = Escreva para o dono
message-label = Mensagem
message-placeholder = Adicione uma mensagem (opcional)
send = Enviar
location-share = Compartilhar minha localização
location-hint = Opcional. Só o dono vê.
location-pending = Buscando sua localização…
location-shared = Localização compartilhada com o dono.
location-denied = Seu navegador não permitiu. Você pode descrever o local na mensagem.
location-unavailable = Não encontramos sua localização. Você pode descrever o local na mensagem.
location-unsent = Sua localização ainda não foi enviada. Toque em Enviar para tentar de novo.

## Preset messages

preset-at-baggage-office = No balcão de bagagens
preset-with-finder = Está comigo
preset-at-hotel-reception = Na recepção do hotel
preset-with-police = Com a polícia
preset-thank-you = Agradeço muito
preset-keep-it-safe = Guarde em local seguro, por favor
preset-on-my-way = Estou a caminho
preset-call-me = Ligue para mim

## Conversation

confirmation = Obrigado. O dono já pode ver no aplicativo.
conversation-heading = Conversa
sender-finder = Você
sender-owner = Dono
conversation-link-hint = Guarde este link para ler a resposta do dono mais tarde.
conversation-link = Link desta conversa
conversation-earlier = Abrir sua conversa anterior
conversation-closed = Esta conversa foi encerrada. Obrigado pela ajuda.

## Form errors

error-message-too-long = Sua mensagem tem mais de 500 caracteres. Encurte-a, por favor.
error-message-invalid = Não foi possível ler sua mensagem. Confira e envie de novo.
error-location-invalid = Não foi possível ler sua localização. Compartilhe de novo ou envie sem ela.
error-conversation-full = Esta conversa chegou a 100 mensagens. Escaneie a etiqueta de novo para começar outra.
error-conversation-closed = Esta conversa foi encerrada, por isso sua mensagem não foi enviada.
error-code-invalid = O código é AAA- seguido de 4 a 8 letras ou números.

## Home page

home-heading = Encontrou algo?
home-text = Digite o código da etiqueta para falar com o dono, sem aplicativo nem conta.
code-label = Código da etiqueta
continue = Continuar

## Notices

unknown-tag-heading = Esta etiqueta não está registrada
unknown-tag-text = Confira o código. Se estiver certo, entregue o objeto no achados e perdidos mais próximo. Se a etiqueta for sua, vincule-a no aplicativo Revoir.
not-found-heading = Este link não funciona
not-found-text = Ele pode estar incompleto, ou o dono removeu o objeto. Escaneie a etiqueta de novo ou digite o código.
rate-limited-heading = Muitas solicitações
too-many-loads-text = Sua rede abriu mais de 120 páginas em um minuto. Espere um minuto ou use os dados móveis.
too-many-posts-text = Sua rede enviou mais de 20 mensagens em um minuto. A sua está abaixo: espere um minuto e envie de novo.
too-many-codes-text = Sua rede tentou 20 códigos desconhecidos em 10 minutos, por isso os detalhes estão ocultos por enquanto. Você ainda pode escrever: se a etiqueta estiver registrada, o dono receberá sua mensagem.
sent-heading = Obrigado
sent-text = Se a etiqueta estiver registrada, o dono recebeu sua mensagem. Escaneie de novo em 10 minutos para ler a resposta.
unavailable-heading = O Revoir está indisponível no momento
unavailable-text = Deixe esta página aberta: ela tenta de novo sozinha. Se não puder esperar, entregue o objeto no achados e perdidos mais próximo.
unsent-text = Sua mensagem não foi enviada. Ela está abaixo: envie de novo em instantes.
try-again = Tentar de novo
