{#- Takes the form's place while the public cannot register. -#}
{% import "pages/components.html" as ui with context %}
{% from "microsites/ticket_option.html" import ticket_summary %}
{% set tone, icon_name, title, text = {
  "not_open_yet": ("info", "clock-outline", _("Registration isn’t open yet"), _("Come back to this page when tickets go on sale.")),
  "invitation_only": ("info", "email-outline", _("By invitation only"), _("If you were invited, answer through the personal link in your invitation.")),
  "sold_out": ("danger", "ticket-outline", _("Sold out"), _("Every ticket is taken. A seat opens here if someone cancels.")),
  "full": ("danger", "ticket-outline", _("Sold out"), _("The event is full. A seat opens here if someone cancels.")),
  "closed": ("neutral", "clock-outline", _("Registration is closed"), _("If you registered, your ticket is in your email.")),
  "ended": ("neutral", "calendar", _("This event has ended"), _("Thank you to everyone who came.")),
  "cancelled": ("danger", "calendar-remove", _("This event was cancelled"), _("Contact the organizer if you have any questions.")),
}[registration_status] %}
<div class="stack">
  {{ ui.notice(tone, icon_name, title, text, role="alert" if error else "status") }}
  {% if error %}<p class="hint" tabindex="-1" autofocus>{{ _("Your registration didn’t go through.") }}</p>{% endif %}
  {% if registration_status == "not_open_yet" %}
  <section>
    <h2>{{ _("Tickets") }}</h2>
    <div class="options">
      {% for ticket in tickets %}<div class="option">{{ ticket_summary(ticket) }}</div>{% endfor %}
    </div>
  </section>
  {% endif %}
</div>
