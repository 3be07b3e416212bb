## Every page

language-name = 日本語
language-menu = 言語

## Item

lost-banner = 持ち主が探しています（紛失登録済み）
item-thanks = スキャンありがとうございます。持ち主への返却にご協力ください。
contact-call = 電話
contact-text = SMS
contact-email = メール

## Message form

form-heading = 持ち主に場所を知らせる
form-heading-reply = 持ち主にメッセージを送る
message-label = メッセージ
message-placeholder = メッセージを追加（任意）
send = 送信
location-share = 現在地を共有
location-hint = 任意です。持ち主だけに表示されます。
location-pending = 現在地を取得しています…
location-shared = 現在地を持ち主に共有しました。
location-denied = ブラウザで許可されませんでした。メッセージで場所をお知らせください。
location-unavailable = 現在地を取得できませんでした。メッセージで場所をお知らせください。
location-unsent = 現在地はまだ送信されていません。「送信」を押してください。

## Preset messages

preset-at-baggage-office = 手荷物カウンター
preset-with-finder = 手元にあります
preset-at-hotel-reception = ホテルのフロント
preset-with-police = 警察に届けました
preset-thank-you = ありがとうございます
preset-keep-it-safe = 大切に保管してください
preset-on-my-way = 今から向かいます
preset-call-me = 電話してください

## Conversation

confirmation = ありがとうございます。持ち主はアプリで確認できます。
conversation-heading = やり取り
sender-finder = あなた
sender-owner = 持ち主
conversation-link-hint = 持ち主からの返信を後で読めるよう、このリンクを保存してください。
conversation-link = このやり取りへのリンク
conversation-earlier = 前回のやり取りを開く
conversation-closed = このやり取りは終了しました。ご協力ありがとうございました。

## Form errors

error-message-too-long = メッセージが500文字を超えています。短くしてください。
error-message-invalid = メッセージを読み取れませんでした。確認して再送信してください。
error-location-invalid = 現在地を読み取れませんでした。再度共有するか、そのまま送信してください。
error-conversation-full = メッセージが上限の100件に達しました。タグをもう一度スキャンしてください。
error-conversation-closed = このやり取りは終了しているため、送信されませんでした。
error-code-invalid = コードは「AAA-」と4〜8文字の英数字です。

## Home page

home-heading = 落とし物を見つけましたか？
home-text = タグのコードを入力すると持ち主に連絡できます。アプリもアカウントも不要です。
code-label = タグのコード
continue = 次へ

## Notices

unknown-tag-heading = このタグは登録されていません
unknown-tag-text = コードをご確認ください。正しい場合は、最寄りの遺失物窓口へお届けください。ご自身のタグならRevoirアプリで登録できます。
not-found-heading = このリンクは無効です
not-found-text = リンクが不完全か、持ち主が登録を削除しました。タグを再度スキャンするか、コードを入力してください。
rate-limited-heading = アクセスが集中しています
too-many-loads-text = お使いのネットワークから1分間に120回を超えるアクセスがありました。1分待つか、モバイル通信に切り替えてください。
too-many-posts-text = お使いのネットワークから1分間に20件を超える送信がありました。入力内容は残っています。1分後に再送信してください。
too-many-codes-text = お使いのネットワークから10分間に20件の不明なコードが試されたため、詳細を一時的に非表示にしています。タグが登録済みであれば、メッセージは持ち主に届きます。
sent-heading = ありがとうございます
sent-text = タグが登録済みであれば、メッセージは持ち主に届いています。返信を読むには、10分後にもう一度スキャンしてください。
unavailable-heading = 一時的にご利用いただけません
unavailable-text = このページを開いたままにすると自動で再試行します。お急ぎの場合は、最寄りの遺失物窓口へお届けください。
unsent-text = メッセージは送信されませんでした。入力内容は残っています。少し待って再送信してください。
try-again = 再試行
