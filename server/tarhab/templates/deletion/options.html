{% extends "deletion/layout.html" %}
{% import "pages/components.html" as ui with context %}

{% macro action_form(workspace=none) -%}
<form class="stack" method="post" action="{{ url_for('.confirm_action', lang=language) }}">
  <input type="hidden" name="proof" value="{{ proof }}">
  {% if workspace %}<input type="hidden" name="workspace" value="{{ workspace.id }}">{% endif %}
  {{ caller() }}
</form>
{%- endmacro %}

{% block card %}
{% if workspaces %}
  {#- One workspace at a time keeps the choice, and its error, unambiguous. #}
  {% set workspace = workspaces[0] %}
  {{ ui.notice("warning", "alert-circle-outline", _("You are the last owner of %(workspace)s", workspace=workspace.name), _("Transfer it or delete it before you delete your account.")) }}
  {% if workspace.other_members %}
  {% call action_form(workspace) %}
    <fieldset class="options">
      <legend>{{ _("New owner") }}</legend>
      {% for member in workspace.other_members %}
      <label class="option"><input type="radio" name="successor" value="{{ member.id }}" required><bdi class="option-text">{{ member.display_name }}</bdi></label>
      {% endfor %}
    </fieldset>
    <button class="button">{{ _("Transfer ownership") }}</button>
  {% endcall %}
  {% endif %}
  {% call action_form(workspace) %}
    {{ ui.text_field("confirmation", _("Type the workspace’s name to delete it"), error=error, hint=_("Everyone loses access at once. We email you an export of its records.")) }}
    <button class="button danger">{{ _("Delete workspace") }}</button>
  {% endcall %}
{% else %}
  {% call action_form() %}
    {{ ui.text_field("confirmation", _("Type your email to confirm"), error=error, type="email", hint=_("This can’t be undone.")) }}
    <button class="button danger">{{ _("Delete account") }}</button>
  {% endcall %}
{% endif %}
{% endblock %}
