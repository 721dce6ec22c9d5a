{#- The RSVP form. It is the ticket page until the invitee has accepted. -#}
{% extends "tickets/page.html" %}
{% import "pages/components.html" as ui with context %}
{% from "microsites/questions.html" import question_fields with context %}
{% set guest = ticket.guest %}
{% set errors = error and error.field_errors or {} %}
{% block title %}{{ _("Your invitation to %(event)s", event=ticket.event.name) }}{% endblock %}
{% block heading %}
{%- if guest.rsvp_status == "declined" %}{{ _("We’ll miss you") }}
{%- elif guest.rsvp_status == "accepted" %}{{ _("Change your answer") }}
{%- else %}{{ _("You’re invited") }}
{%- endif %}
{%- endblock %}
{% block card %}
{% set schedule = ticket.schedule %}
<div class="invitation">
  {{ ui.brand_mark() }}
  <p class="hint">{{ _("A personal invitation for") }}</p>
  <p class="invitee"><bdi>{{ guest.name }}</bdi></p>
  <h2><bdi>{{ ticket.event.name }}</bdi></h2>
  {% if ticket.description %}<p class="user-text">{{ ticket.description }}</p>{% endif %}
</div>
{{ ui.fact("calendar", schedule.dates, schedule.times) }}
{% if ticket.event.venue %}{{ ui.fact("map-marker-outline", ticket.event.venue) }}{% endif %}
{% if ticket.ticket_type.price %}{{ ui.fact("ticket-outline", ticket.price_label, _("For each person")) }}{% endif %}
<form class="stub rsvp" method="post" action="{{ url_for('.submit_rsvp', token=token, lang=language) }}" novalidate>
  {% if error %}
  <div tabindex="-1"{{ " autofocus" if not errors or errors.companionNames }}>
    {{ ui.notice("danger", "alert-circle-outline", _("Your answer wasn’t saved."), errors.companionNames or (_("Check the marked fields and try again.") if errors else error.message), role="alert") }}
  </div>
  {% elif guest.rsvp_status == "declined" %}
  {{ ui.notice("neutral", "calendar-remove", _("You declined this invitation"), _("If your plans change, you can still accept while seats are free.")) }}
  {% endif %}
  {% if guest.companion_allowance %}
  <fieldset class="stack">
    <legend>{{ _("Who is coming with you?") }}</legend>
    <p class="hint">
      {{ ngettext("You can bring %(num)d companion.", "You can bring up to %(num)d companions.", guest.companion_allowance) }}
      {{ _("Changing a name replaces that person’s QR code.") if ticket.companions else _("Each person gets their own QR code.") }}
    </p>
    {% for number in range(1, guest.companion_allowance + 1) %}
    {% set name = "companions.%d" % number %}
    {{ ui.text_field(name, _("Companion %(number)d", number=number), form.get(name, ""), errors.get(name), required=false, attributes={"autocomplete": "off", "autocapitalize": "words", "maxlength": max_name_length}) }}
    {% endfor %}
  </fieldset>
  {% endif %}
  {{ question_fields(questions, form, errors, max_answer_length) }}
  <div class="answers">
    <button class="button" name="status" value="accepted">{{ _("Save changes") if guest.rsvp_status == "accepted" else _("Accept invitation") }}</button>
    {% if guest.rsvp_status != "declined" %}
    <button class="button outlined" name="status" value="declined">{{ _("I can’t attend") }}</button>
    {% endif %}
  </div>
</form>
{% endblock %}
{% block actions %}
{% if guest.rsvp_status == "accepted" %}
<a class="button on-brand" href="{{ url_for('.show_ticket', token=token, lang=language) }}">{{ _("Open my ticket") }}</a>
{% endif %}
{{ super() }}
{% endblock %}
