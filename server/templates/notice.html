<section class="notice">
  {% match picture -%}
  {% when Picture::Items -%}
  <div class="tiles" aria-hidden="true">
    <div class="tile orange">{% include "illustrations/backpack.svg" %}</div>
    <div class="tile blue">{% include "illustrations/suitcase.svg" %}</div>
    <div class="tile purple">{% include "illustrations/camera.svg" %}</div>
  </div>
  {%- when Picture::Search %}<div class="badge">{% include "icons/search.svg" %}</div>
  {%- when Picture::Clock %}<div class="badge">{% include "icons/clock.svg" %}</div>
  {%- when Picture::Offline %}<div class="badge">{% include "icons/cloud-off.svg" %}</div>
  {%- when Picture::Check %}<div class="badge confirmation">{% include "icons/check.svg" %}</div>
  {%- endmatch %}
  <h1>{{ title }}</h1>
  <p>{{ locale.get_text(text_id) }}</p>
</section>
{% match action -%}
{% when NoticeAction::TypeCode { input, is_invalid } -%}
<form class="card code-form" action="/t">
  <label for="code">{{ locale.get_text("code-label") }}</label>
  <input id="code" name="code" value="{{ input }}" placeholder="AAA-XXXX" dir="ltr" required autocapitalize="characters" autocomplete="off" autocorrect="off" spellcheck="false" enterkeyhint="go"{% if is_invalid %} aria-invalid="true" aria-describedby="code-error" autofocus{% endif %}>
  {% if is_invalid %}<p class="error" id="code-error" role="alert">{{ locale.get_text("error-code-invalid") }}</p>{% endif %}
  {% if is_language_chosen %}<input type="hidden" name="lang" value="{{ locale.get_code() }}">{% endif %}
  <button class="button" type="submit">{{ locale.get_text("continue") }}</button>
</form>
{%- when NoticeAction::Write(form) %}{{ form|safe }}
{%- when NoticeAction::Reload %}<a class="button" href="">{{ locale.get_text("try-again") }}</a>
{%- when NoticeAction::None %}
{%- endmatch %}
