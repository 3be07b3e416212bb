{% if !is_closed || error.is_some() -%}
<form id="message-form" method="post"{% if let Some(action) = action %} action="{{ action }}"{% endif %}>
  <fieldset>
    <legend><h2>{{ locale.get_text(self.get_heading_id()) }}</h2></legend>
    {%- for preset in FINDER_PRESETS -%}
    {%- let name = self::get_variant_name(&preset) -%}
    <label><input type="radio" name="preset" value="{{ name }}"{% if name == fields.preset %} checked{% endif %}><span>{{ locale.get_preset_text(preset) }}</span></label>
    {%- endfor -%}
  </fieldset>
  <div class="field">
    <label class="visually-hidden" for="message">{{ locale.get_text("message-label") }}</label>
    {#- The parser drops one line break after the start tag, so a leading one in the text survives. #}
    <textarea id="message" name="message" rows="3"{% if !fields.message.is_empty() %} dir="auto"{% endif %} placeholder="{{ locale.get_text("message-placeholder") }}" data-max-length="{{ MAX_MESSAGE_LENGTH }}" data-too-long="{{ locale.get_text("error-message-too-long") }}"{% if error.is_some() %} aria-describedby="form-error" autofocus{% endif %}>
{{ fields.message }}</textarea>
    <small id="character-count" aria-hidden="true"></small>
  </div>
  {% if let Some(error) = error -%}
  <p class="error" id="form-error" role="alert">{{ locale.get_text(error.get_message_id()) }}</p>
  {%- endif %}
  <input type="hidden" name="messageCount" value="{{ message_count }}">
  <input type="hidden" name="lat" value="{{ fields.lat }}">
  <input type="hidden" name="lng" value="{{ fields.lng }}">
  <input type="hidden" name="accuracyM" value="{{ fields.accuracy_m }}">
  {% if !is_closed -%}
  <div id="location" hidden>
    <button class="button outlined" type="button">{% include "icons/pin.svg" %}{{ locale.get_text("location-share") }}</button>
    <p class="hint" role="status"{% if has_location %} data-state="shared"{% endif %} data-pending="{{ locale.get_text("location-pending") }}" data-shared="{{ locale.get_text("location-shared") }}" data-denied="{{ locale.get_text("location-denied") }}" data-unavailable="{{ locale.get_text("location-unavailable") }}" data-unsent="{{ locale.get_text("location-unsent") }}">{% if has_location %}{{ locale.get_text("location-shared") }}{% else %}{{ locale.get_text("location-hint") }}{% endif %}</p>
  </div>
  <button class="button" type="submit">{{ locale.get_text("send") }}</button>
  {%- endif %}
</form>
{%- endif %}
