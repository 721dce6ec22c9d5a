{% extends "deletion/layout.html" %}
{% import "pages/components.html" as ui with context %}
{% block card %}
<p>{{ _("This removes your name and email address from Tarhab, and ends all your memberships. Work that you did for a team stays with that team, without your name.") }}</p>
<p class="hint">{{ _("If you also delete a workspace, its records are erased after 7 days, except invoices, which the law requires us to keep for 6 years.") }}</p>
<form class="stack" method="post" action="{{ url_for('.request_code', lang=language) }}">
  {{ ui.text_field("email", _("Your account’s email"), email, error, type="email", attributes={"autocomplete": "email"}) }}
  <button class="button">{{ _("Email me a code") }}</button>
</form>
{% endblock %}
