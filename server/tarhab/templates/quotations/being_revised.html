{% extends "pages/card.html" %}
{% import "pages/components.html" as ui with context %}
{% block title %}{{ _("This quotation is being revised") }}{% endblock %}
{% block organizer %}{{ ui.logo(workspace.name, logo_url) }}{% endblock %}
{% block subheading %}<p><bdi>{{ workspace.name }}</bdi></p>{% endblock %}
{% block card %}
{% if error %}{{ ui.notice("danger", "alert-circle-outline", _("Your answer wasn’t recorded"), role="alert") }}{% endif %}
{{ ui.message("clock-outline", _("The earlier version can no longer be accepted. The new one will appear at this link once it’s sent.")) }}
{% endblock %}
