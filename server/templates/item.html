{% if let Some(url) = earlier_conversation_url -%}
<a class="button tinted" href="{{ url }}">{% include "icons/message.svg" %}{{ locale.get_text("conversation-earlier") }}</a>
{%- endif %}
<section class="card">
  {% if item.is_lost -%}
  <p class="lost-banner">{% include "icons/alert.svg" %}{{ locale.get_text("lost-banner") }}</p>
  {%- endif %}
  <div class="item">
    <div class="tile {{ item.get_colour_name() }}" aria-hidden="true">{{ item.get_illustration()|safe }}</div>
    <div>
      <h1>{{ title }}</h1>
      <p>{{ locale.get_text("item-thanks") }}</p>
    </div>
  </div>
  {% if item.phone.is_some() || item.email.is_some() -%}
  <div class="contact-buttons">
    {% if let Some(phone) = item.phone -%}
    <a class="button tinted" href="tel:{{ phone }}">{% include "icons/phone.svg" %}{{ locale.get_text("contact-call") }}</a>
    <a class="button tinted" href="sms:{{ phone }}">{% include "icons/message.svg" %}{{ locale.get_text("contact-text") }}</a>
    {%- endif %}
    {% if let Some(url) = item.get_email_url() -%}
    <a class="button tinted" href="{{ url }}">{% include "icons/mail.svg" %}{{ locale.get_text("contact-email") }}</a>
    {%- endif %}
  </div>
  <p class="contacts">
    {% if let Some(phone) = item.phone %}<span dir="ltr">{{ phone }}</span>{% endif %}
    {% if let Some(email) = item.email %}<span dir="ltr">{{ email }}</span>{% endif %}
  </p>
  {%- endif %}
</section>
{% if let Some(conversation) = conversation -%}
{{ conversation|safe }}
{% if conversation.is_confirmation %}{% include "conversation_link.html" %}{% endif %}
{{ form|safe }}
{% if !conversation.is_confirmation %}{% include "conversation_link.html" %}{% endif %}
{%- else -%}
{{ form|safe }}
{%- endif %}
