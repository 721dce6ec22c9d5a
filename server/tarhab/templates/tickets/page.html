{#- The frame of the pages under a ticket's address. -#}
{% extends "pages/card.html" %}
{% import "pages/components.html" as ui with context %}
{% block organizer %}{{ ui.logo(ticket.workspace.name, logo_url) }}{% endblock %}
{% block card %}
{% set schedule = ticket.schedule %}
<div class="card-heading">
  <h2><bdi>{{ ticket.event.name }}</bdi></h2>
  <p>{{ schedule.dates }}</p>
  <p>{{ schedule.times }}</p>
  <p><bdi>{{ ticket.event.venue }}</bdi></p>
</div>
{% block ticket_body %}{% endblock %}
<dl class="stub">
  <div><dt>{{ _("Guest") }}</dt><dd><bdi>{{ ticket.guest.name }}</bdi></dd></div>
  <div><dt>{{ _("Ticket") }}</dt><dd><bdi>{{ ticket.ticket_type.name }}</bdi></dd></div>
</dl>
{% endblock %}
{% block actions %}
<nav class="page-links">
  {% if ticket.microsite and ticket.microsite.published %}
  <a href="{{ url_for('microsite_pages.show_event_page', slug=ticket.microsite.slug, lang=language) }}">{{ _("Event page") }}</a>
  {% endif %}
  <a href="{{ url_for('.show_message_settings', token=token, lang=language) }}">{{ _("Turn messages back on") if ticket.guest.opted_out_at else _("Stop messages") }}</a>
</nav>
{% endblock %}
