{% extends "pages/card.html" %}
{% import "pages/components.html" as ui with context %}
{% block title %}{{ _("Account deleted") }}{% endblock %}
{% block card %}{{ ui.message("check-circle", _("Tarhab no longer has an account for this email address.")) }}{% endblock %}
