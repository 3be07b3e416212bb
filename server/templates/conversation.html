<div id="messages" role="log" aria-label="{{ locale.get_text("conversation-heading") }}"{% if !is_closed %} data-events-url="{{ events_url }}"{% endif %}>
  {%- for message in messages %}{% include "message.html" %}{% endfor -%}
</div>
{% if is_confirmation && !is_closed -%}
{# Focus scrolls the confirmation into view and announces it, also without JavaScript. -#}
<p class="note confirmation" tabindex="-1" autofocus>{% include "icons/check.svg" %}{{ locale.get_text("confirmation") }}</p>
{%- endif %}
<p class="note" id="closed-note" role="status"{% if !is_closed %} hidden{% endif %}>{{ locale.get_text("conversation-closed") }}</p>
