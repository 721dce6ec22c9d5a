{% extends "pages/card.html" %}
{% import "pages/components.html" as ui with context %}
{% block title %}{{ _("This page isn’t available") if error.status == 404 else _("That didn’t go through") }}{% endblock %}
{% block card %}
{% if error.status == 404 %}
{{ ui.message("link-off", _("Check the link, or ask the organizer for a new one.")) }}
{% else %}
{{ ui.message("alert-circle-outline", error.message) }}
{% endif %}
{% endblock %}
