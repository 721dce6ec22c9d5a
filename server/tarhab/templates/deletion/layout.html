{% extends "pages/card.html" %}
{% block title %}{{ _("Delete your Tarhab account") }}{% endblock %}
