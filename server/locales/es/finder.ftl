## Every page

language-name = Español
language-menu = Idioma

## Item

lost-banner = Este objeto se ha declarado perdido
item-thanks = Gracias por escanear. Puedes ayudar a su dueño.
contact-call = Llamar
contact-text = SMS
contact-email = Correo

## Message form

form-heading = Dile al dueño dónde está
form-heading-reply = Escribe al dueño
message-label = Mensaje
message-placeholder = Añade un mensaje (opcional)
send = Enviar
location-share = Compartir mi ubicación
location-hint = Opcional. Solo la ve el dueño.
location-pending = Buscando tu ubicación…
location-shared = Ubicación compartida con el dueño.
location-denied = Tu navegador no lo ha permitido. Puedes describir el lugar en tu mensaje.
location-unavailable = No hemos encontrado tu ubicación. Puedes describir el lugar en tu mensaje.
location-unsent = Tu ubicación aún no se ha enviado. Pulsa Enviar para reintentarlo.

## Preset messages

preset-at-baggage-office = En la oficina de equipajes
preset-with-finder = Lo tengo conmigo
preset-at-hotel-reception = En la recepción del hotel
preset-with-police = Entregado a la policía
preset-thank-you = Gracias
preset-keep-it-safe = Guárdalo en un lugar seguro, por favor
preset-on-my-way = Voy de camino
preset-call-me = Llámame

## Conversation

confirmation = Gracias. El dueño puede verlo en su aplicación.
conversation-heading = Conversación
sender-finder = Tú
sender-owner = Dueño
conversation-link-hint = Guarda este enlace para leer más tarde la respuesta del dueño.
conversation-link = Enlace a esta conversación
conversation-earlier = Abrir tu conversación anterior
conversation-closed = Esta conversación está cerrada. Gracias por tu ayuda.

## Form errors

error-message-too-long = Tu mensaje supera los 500 caracteres. Acórtalo, por favor.
error-message-invalid = No se ha podido leer tu mensaje. Revísalo y envíalo de nuevo.
error-location-invalid = No se ha podido leer tu ubicación. Compártela de nuevo o envía sin ella.
error-conversation-full = Esta conversación ha llegado a 100 mensajes. Escanea la etiqueta de nuevo para empezar otra.
error-conversation-closed = Esta conversación está cerrada, así que tu mensaje no se ha enviado.
error-code-invalid = El código es AAA- seguido de 4 a 8 letras o cifras.

## Home page

home-heading = ¿Has encontrado algo?
home-text = Escribe el código de su etiqueta para contactar con el dueño, sin aplicación ni cuenta.
code-label = Código de la etiqueta
continue = Continuar

## Notices

unknown-tag-heading = Esta etiqueta no está registrada
unknown-tag-text = Comprueba el código. Si es correcto, entrega el objeto en la oficina de objetos perdidos más cercana. Si la etiqueta es tuya, vincúlala en la aplicación Revoir.
not-found-heading = Este enlace no funciona
not-found-text = Puede estar incompleto, o el dueño ha eliminado el objeto. Escanea la etiqueta de nuevo o escribe su código.
rate-limited-heading = Demasiadas solicitudes
too-many-loads-text = Tu red ha abierto más de 120 páginas en un minuto. Espera un minuto o usa los datos móviles.
too-many-posts-text = Tu red ha enviado más de 20 mensajes en un minuto. El tuyo sigue aquí: espera un minuto y envíalo de nuevo.
too-many-codes-text = Tu red ha probado 20 códigos desconocidos en 10 minutos, así que los detalles están ocultos por ahora. Aún puedes escribir: si la etiqueta está registrada, su dueño recibirá tu mensaje.
sent-heading = Gracias
sent-text = Si la etiqueta está registrada, su dueño ya tiene tu mensaje. Escanéala de nuevo en 10 minutos para leer su respuesta.
unavailable-heading = Revoir no está disponible ahora
unavailable-text = Deja esta página abierta: lo reintentará sola. Si no puedes esperar, entrega el objeto en la oficina de objetos perdidos más cercana.
unsent-text = Tu mensaje no se ha enviado. Sigue aquí: envíalo de nuevo en un momento.
try-again = Reintentar
