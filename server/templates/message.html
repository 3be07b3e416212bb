{% let sender = self::get_variant_name(&message.sender) -%}
<div class="message {{ sender }}">
  <div class="bubble">
    {%- if let Some(preset) = message.preset %}<p>{{ locale.get_preset_text(preset) }}</p>{% endif -%}
    {%- if let Some(text) = message.text %}<p dir="auto">{{ text }}</p>{% endif -%}
  </div>
  <small>{{ locale.get_text(&format!("sender-{sender}")) }} · <time dir="auto" datetime="{{ message.at.format("%FT%TZ") }}">{{ message.at.format("%F %R UTC") }}</time></small>
</div>
