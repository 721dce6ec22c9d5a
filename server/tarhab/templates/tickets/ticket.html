{% extends "tickets/page.html" %}
{% import "pages/components.html" as ui with context %}
{% from "pages/icons.html" import icon %}
{% set is_event_cancelled = ticket.event.status == "cancelled" %}
{% block title %}{{ _("Your ticket for %(event)s", event=ticket.event.name) }}{% endblock %}
{% block heading %}
{%- if is_event_cancelled %}{{ _("This event was cancelled") }}
{%- elif not ticket.is_valid %}{{ _("Registration cancelled") }}
{%- elif ticket.has_event_ended %}{{ _("This event has ended") }}
{%- elif ticket.guest.checked_in_at %}{{ _("You’re checked in") }}
{%- elif ticket.guest.rsvp_status == "accepted" %}{{ _("Your place is confirmed") }}
{%- else %}{{ _("You’re registered") }}
{%- endif %}
{%- endblock %}
{% block subheading %}
{% if ticket.is_valid and not ticket.has_event_ended %}<p>{{ _("Show this code at the door") }}</p>{% endif %}
{% endblock %}
{% block ticket_body %}
{% if not ticket.is_valid %}
{{ ui.notice("danger", "calendar-remove", _("This ticket is no longer valid"), _("Contact the organizer if you have any questions.")) }}
{% else %}
<img class="qr-code" src="{{ url_for('.get_qr_image', token=token) }}" width="260" height="260" alt="{{ _('Ticket QR code') }}">
{% if ticket.guest.payment_due %}
{{ ui.notice("warning", "cash-clock", "%s: %s" % (_("Payment due"), ticket.price_label), ticket.workspace.payment_instructions or _("The organizer will contact you about payment.")) }}
{% elif ticket.ticket_type.price %}
{{ ui.notice("success", "check-circle", _("Payment received")) }}
{% endif %}
{% endif %}
{% endblock %}
{% block actions %}
{% if ticket.is_valid %}{% include "tickets/companions.html" %}{% endif %}
{% if ticket.is_valid and not ticket.has_event_ended %}
<a class="button accent" href="{{ url_for('.get_calendar_file', token=token, lang=language) }}">{{ icon("calendar-plus") }}{{ _("Add to calendar") }}</a>
{% endif %}
{% if ticket.is_answerable %}
<a class="button on-brand" href="{{ url_for('.show_rsvp', token=token, lang=language) }}">{{ _("Change my answer") }}</a>
{% elif ticket.is_cancellable %}
<a class="button on-brand" href="{{ url_for('.show_cancellation', token=token, lang=language) }}">{{ _("Cancel my registration") }}</a>
{% endif %}
{{ super() }}
{% endblock %}
