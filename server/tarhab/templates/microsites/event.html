{% extends "pages/layout.html" %}
{% import "pages/components.html" as ui with context %}
{% block title %}{{ site.event.name }}{% endblock %}
{% block head %}
  {%- set summary = [schedule.dates, site.event.venue, description] | select | join(" · ") | replace("\n", " ") | truncate(200, end="…") %}
  {%- if site.is_preview %}{{ super() }}{% endif %}
  <meta name="description" content="{{ summary }}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ site.workspace.name }}">
  <meta property="og:title" content="{{ site.event.name }}">
  <meta property="og:description" content="{{ summary }}">
  <meta property="og:url" content="{{ url }}">
  <meta property="og:image" content="{{ link_image_url }}">
  <meta name="twitter:card" content="{{ 'summary_large_image' if cover_url else 'summary' }}">
  <link rel="canonical" href="{{ url }}">
{% endblock %}
{% block body_class %}event-page{% endblock %}
{% block body %}
{% if site.is_preview %}<aside class="preview-bar">{{ _("Preview. Guests register on the published page.") }}</aside>{% endif %}
<header class="hero{{ ' has-cover' if cover_url }}">
  {% if cover_url %}<img class="cover" src="{{ cover_url }}" alt="">{% else %}{{ ui.arches() }}{% endif %}
  <div class="top-bar">{{ ui.logo(site.workspace.name, logo_url) }}{{ ui.language_link() }}</div>
  <div class="hero-text">
    <h1><bdi>{{ site.event.name }}</bdi></h1>
    <p>{{ _("Hosted by") }} <bdi>{{ site.workspace.name }}</bdi></p>
  </div>
</header>
<main class="event">
  <div class="details stack">
    {{ ui.fact("calendar", schedule.dates, schedule.times) }}
    {% if site.event.venue %}{{ ui.fact("map-marker-outline", site.event.venue) }}{% endif %}
    {% if description %}
    <section class="about">
      <h2>{{ _("About this event") }}</h2>
      <p class="user-text">{{ description }}</p>
    </section>
    {% endif %}
  </div>
  <div class="registration">
    {% include "microsites/form.html" if registration_status == "open" else "microsites/closed.html" %}
  </div>
</main>
{{ ui.footer() }}
{% endblock %}
