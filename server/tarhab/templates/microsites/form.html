{% import "pages/components.html" as ui with context %}
{% from "microsites/questions.html" import question_fields with context %}
{% from "microsites/ticket_option.html" import ticket_summary %}
{% set errors = error and error.field_errors or {} %}
{% set available_ids = tickets | selectattr("status", "eq", "on_sale") | map(attribute="id") | list %}
{#- A refused choice is not replaced, so that nobody gets a ticket they did not pick. -#}
{% set selected_id = form.get("ticketTypeId") or available_ids[0] %}
<form method="post" action="?lang={{ language }}" novalidate>
  <input type="hidden" name="submissionId" value="{{ submission_id }}">
  {% if error %}
  {{ ui.notice("danger", "alert-circle-outline", _("Your registration didn’t go through."), _("Check the marked fields and try again.") if errors else error.message, role="alert") }}
  {% endif %}
  <fieldset class="field"{% if errors.ticketTypeId %} aria-describedby="ticketTypeId-note" tabindex="-1" autofocus{% endif %}>
    <legend>{{ _("Choose a ticket") if tickets | length > 1 else _("Your ticket") }}</legend>
    <div class="options">
      {% for ticket in tickets %}
      {% set is_available = ticket.id in available_ids %}
      <label class="option{{ ' priced' if ticket.price }}{{ ' unavailable' if not is_available }}">
        <input type="radio" name="ticketTypeId" value="{{ ticket.id }}"{{ " disabled" if not is_available }}{{ " checked" if is_available and ticket.id == selected_id }}>
        {{ ticket_summary(ticket) }}
      </label>
      {% endfor %}
    </div>
    {% if selected_id not in available_ids %}<input type="hidden" name="ticketTypeId" value="{{ selected_id }}">{% endif %}
    {{ ui.field_error("ticketTypeId", errors.ticketTypeId) }}
    {% if tickets | selectattr("id", "in", available_ids) | selectattr("price") | list %}
    <p class="hint payment-note">{{ _("You don’t pay on this page. We hold your seat, and your ticket shows how to pay.") }}</p>
    {% endif %}
  </fieldset>
  {{ ui.text_field("name", _("Full name"), form.get("name", ""), errors.name, attributes={"autocomplete": "name", "autocapitalize": "words", "maxlength": max_name_length}) }}
  {{ ui.text_field("email", _("Email"), form.get("email", ""), errors.email, type="email", hint=_("We’ll send your ticket here."), attributes={"autocomplete": "email"}) }}
  {{ ui.text_field("phone", _("WhatsApp number"), form.get("phone", ""), errors.phone, type="tel", required=false, hint=_("Add it to get this event’s updates on WhatsApp."), attributes={"autocomplete": "tel"}) }}
  {{ question_fields(questions, form, errors, max_answer_length) }}
  <p class="hint">{{ _("By registering, you agree that the organizer uses these details to run this event and to message you about it. You can stop the messages from your ticket page.") }}</p>
  <div class="submit-bar"><button class="button"{{ " disabled" if site.is_preview }}>{{ _("Register") }}</button></div>
</form>
