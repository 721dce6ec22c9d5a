{% extends "pages/card.html" %}
{% import "pages/components.html" as ui with context %}
{% block title %}{{ _("You’re already registered") }}{% endblock %}
{% block subheading %}<p><bdi>{{ site.event.name }}</bdi></p>{% endblock %}
{% block card %}
{{ ui.message("email-outline", _("We’ve emailed your ticket again. If it isn’t in your inbox, check the spam folder.")) }}
{% endblock %}
{% block actions %}
<a class="button on-brand" href="{{ url_for('.show_event_page', slug=site.microsite.slug, lang=language) }}">{{ _("Register someone else") }}</a>
{% endblock %}
