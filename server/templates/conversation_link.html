{% if !conversation.is_closed -%}
<p class="hint" id="conversation-link">
  {{- locale.get_text("conversation-link-hint") }}
  <a href="{{ conversation.url }}">{{ locale.get_text("conversation-link") }}</a>
</p>
{%- endif %}
