<!doctype html>
<html lang="{{ locale.get_code() }}" dir="{{ locale.get_direction() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>{{ title }} · Revoir</title>
{#- An empty icon spares the request for /favicon.ico. #}
<link rel="icon" href="data:,">
<style>{{ STYLE.as_str()|safe }}</style>
</head>
<body>
<header>
<p class="brand"><span aria-hidden="true">{% include "illustrations/logo.svg" %}</span>Revoir</p>
<details>
<summary>{% include "icons/languages.svg" %}<span class="visually-hidden">{{ locale.get_text("language-menu") }} </span>{{ locale.get_text("language-name") }}</summary>
<nav class="card">
{%- for option in Locale::ALL -%}
<a href="{{ language_url_prefix }}lang={{ option.get_code() }}" lang="{{ option.get_code() }}"{% if option == locale %} aria-current="true"{% endif %}>{{ option.get_text("language-name") }}</a>
{%- endfor -%}
</nav>
</details>
</header>
<main>{{ content|safe }}</main>
<script>{{ SCRIPT.as_str()|safe }}</script>
</body>
</html>
