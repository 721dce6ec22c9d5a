{% extends "tickets/page.html" %}
{% block title %}{{ _("Cancel your registration?") }}{% endblock %}
{% block ticket_body %}
<p>{{ _("Your QR code will stop working, and your seat can go to someone else.") }}</p>
{% if ticket.ticket_type.price and not ticket.guest.payment_due %}
<p>{{ _("Cancelling doesn’t refund your payment. Ask the organizer about a refund.") }}</p>
{% endif %}
<form method="post"><button class="button danger">{{ _("Yes, cancel it") }}</button></form>
{% endblock %}
{% block actions %}
<a class="button accent" href="{{ url_for('.show_ticket', token=token, lang=language) }}">{{ _("Keep my ticket") }}</a>
{% endblock %}
