## Every page

language-name = 简体中文
language-menu = 语言

## Item

lost-banner = 此物品已报失
item-thanks = 感谢扫描。您可以帮它回到失主身边。
contact-call = 电话
contact-text = 短信
contact-email = 邮件

## Message form

form-heading = 告诉失主物品在哪里
form-heading-reply = 给失主留言
message-label = 留言
message-placeholder = 添加留言（可选）
send = 发送
location-share = 分享我的位置
location-hint = 可选。仅失主可见。
location-pending = 正在获取您的位置…
location-shared = 已将位置分享给失主。
location-denied = 浏览器未允许定位。您可以在留言中描述地点。
location-unavailable = 无法获取您的位置。您可以在留言中描述地点。
location-unsent = 位置尚未发出。请点击“发送”重试。

## Preset messages

preset-at-baggage-office = 在行李服务处
preset-with-finder = 在我这里
preset-at-hotel-reception = 在酒店前台
preset-with-police = 已交给警察
preset-thank-you = 谢谢
preset-keep-it-safe = 请妥善保管
preset-on-my-way = 我正在赶来
preset-call-me = 请给我打电话

## Conversation

confirmation = 谢谢。失主可以在应用中看到。
conversation-heading = 对话
sender-finder = 您
sender-owner = 失主
conversation-link-hint = 请保存此链接，以便稍后查看失主的回复。
conversation-link = 此对话的链接
conversation-earlier = 打开之前的对话
conversation-closed = 此对话已结束。感谢您的帮助。

## Form errors

error-message-too-long = 留言超过500个字符，请缩短。
error-message-invalid = 无法读取您的留言。请检查后重新发送。
error-location-invalid = 无法读取您的位置。请重新分享，或直接发送。
error-conversation-full = 此对话已达100条留言。请重新扫描标签以开始新对话。
error-conversation-closed = 此对话已结束，您的留言未发送。
error-code-invalid = 编码为 AAA- 加4至8位字母或数字。

## Home page

home-heading = 捡到东西了？
home-text = 输入标签上的编码即可联系失主，无需应用或账号。
code-label = 标签编码
continue = 继续

## Notices

unknown-tag-heading = 此标签尚未注册
unknown-tag-text = 请核对编码。如无误，请将物品交到最近的失物招领处。如果这是您的标签，请在 Revoir 应用中绑定。
not-found-heading = 此链接无效
not-found-text = 链接可能不完整，或失主已删除该物品。请重新扫描标签或输入编码。
rate-limited-heading = 请求过多
too-many-loads-text = 您的网络在一分钟内打开了超过120个页面。请等待一分钟，或改用移动数据。
too-many-posts-text = 您的网络在一分钟内发送了超过20条留言。您的留言已保留在下方，请一分钟后重新发送。
too-many-codes-text = 您的网络在10分钟内尝试了20个未知编码，因此详情暂时隐藏。您仍可留言：如果此标签已注册，失主会收到您的留言。
sent-heading = 谢谢
sent-text = 如果此标签已注册，失主已收到您的留言。请10分钟后重新扫描标签查看回复。
unavailable-heading = 服务暂时不可用
unavailable-text = 请保持此页面打开，它会自动重试。如果无法等待，请将物品交到最近的失物招领处。
unsent-text = 您的留言未发送，已保留在下方。请稍后重新发送。
try-again = 重试
