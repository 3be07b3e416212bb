## Every page

language-name = 한국어
language-menu = 언어

## Item

lost-banner = 분실 신고된 물건입니다
item-thanks = 스캔해 주셔서 감사합니다. 주인을 찾도록 도와주세요.
contact-call = 전화
contact-text = 문자
contact-email = 이메일

## Message form

form-heading = 주인에게 위치를 알려 주세요
form-heading-reply = 주인에게 메시지 보내기
message-label = 메시지
message-placeholder = 메시지 추가 (선택 사항)
send = 보내기
location-share = 내 위치 공유
location-hint = 선택 사항입니다. 주인만 볼 수 있습니다.
location-pending = 위치를 찾는 중…
location-shared = 주인에게 위치를 공유했습니다.
location-denied = 브라우저에서 허용되지 않았습니다. 메시지로 장소를 알려 주세요.
location-unavailable = 위치를 찾을 수 없습니다. 메시지로 장소를 알려 주세요.
location-unsent = 위치가 아직 전송되지 않았습니다. 보내기를 눌러 다시 시도하세요.

## Preset messages

preset-at-baggage-office = 수하물 사무소에 있어요
preset-with-finder = 제가 가지고 있어요
preset-at-hotel-reception = 호텔 프런트에 있어요
preset-with-police = 경찰에 맡겼어요
preset-thank-you = 감사합니다
preset-keep-it-safe = 안전하게 보관해 주세요
preset-on-my-way = 지금 가고 있어요
preset-call-me = 전화해 주세요

## Conversation

confirmation = 감사합니다. 주인이 앱에서 확인할 수 있습니다.
conversation-heading = 대화
sender-finder = 나
sender-owner = 주인
conversation-link-hint = 나중에 주인의 답장을 읽으려면 이 링크를 저장해 두세요.
conversation-link = 이 대화의 링크
conversation-earlier = 이전 대화 열기
conversation-closed = 종료된 대화입니다. 도와주셔서 감사합니다.

## Form errors

error-message-too-long = 메시지가 500자를 넘습니다. 줄여 주세요.
error-message-invalid = 메시지를 읽을 수 없습니다. 확인 후 다시 보내 주세요.
error-location-invalid = 위치를 읽을 수 없습니다. 다시 공유하거나 위치 없이 보내 주세요.
error-conversation-full = 메시지가 100개에 도달했습니다. 태그를 다시 스캔해 새 대화를 시작하세요.
error-conversation-closed = 종료된 대화여서 메시지가 전송되지 않았습니다.
error-code-invalid = 코드는 AAA- 뒤에 영문 또는 숫자 4~8자가 옵니다.

## Home page

home-heading = 물건을 주우셨나요?
home-text = 태그의 코드를 입력하면 주인에게 연락할 수 있습니다. 앱이나 계정은 필요 없습니다.
code-label = 태그 코드
continue = 계속

## Notices

unknown-tag-heading = 등록되지 않은 태그입니다
unknown-tag-text = 코드를 확인해 주세요. 맞다면 가까운 분실물 센터에 맡겨 주세요. 본인의 태그라면 Revoir 앱에서 연결하세요.
not-found-heading = 유효하지 않은 링크입니다
not-found-text = 링크가 불완전하거나 주인이 물건을 삭제했습니다. 태그를 다시 스캔하거나 코드를 입력하세요.
rate-limited-heading = 요청이 너무 많습니다
too-many-loads-text = 이 네트워크에서 1분 동안 120개가 넘는 페이지를 열었습니다. 1분 기다리거나 모바일 데이터로 전환하세요.
too-many-posts-text = 이 네트워크에서 1분 동안 20개가 넘는 메시지를 보냈습니다. 작성한 내용은 아래에 있습니다. 1분 후 다시 보내 주세요.
too-many-codes-text = 이 네트워크에서 10분 동안 알 수 없는 코드를 20번 시도하여 세부 정보를 잠시 숨겼습니다. 등록된 태그라면 메시지는 주인에게 전달됩니다.
sent-heading = 감사합니다
sent-text = 등록된 태그라면 메시지가 주인에게 전달되었습니다. 답장을 보려면 10분 후 태그를 다시 스캔하세요.
unavailable-heading = 일시적으로 이용할 수 없습니다
unavailable-text = 이 페이지를 열어 두면 자동으로 다시 시도합니다. 기다리기 어려우면 가까운 분실물 센터에 맡겨 주세요.
unsent-text = 메시지가 전송되지 않았습니다. 작성한 내용은 아래에 있습니다. 잠시 후 다시 보내 주세요.
try-again = 다시 시도
