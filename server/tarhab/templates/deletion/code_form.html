{% extends "deletion/layout.html" %}
{% import "pages/components.html" as ui with context %}
{% block card %}
<p>{{ _("We sent a 6-digit code to:") }} <strong><bdi>{{ email }}</bdi></strong></p>
<form class="stack" method="post" action="{{ url_for('.verify_code', lang=language) }}">
  <input type="hidden" name="email" value="{{ email }}">
  {{ ui.text_field("code", _("Code"), error=error, attributes={"inputmode": "numeric", "autocomplete": "one-time-code", "dir": "ltr"}) }}
  <button class="button">{{ _("Continue") }}</button>
</form>
<a href="{{ url_for('.show_email_form', lang=language) }}">{{ _("Get a new code") }}</a>
{% endblock %}
