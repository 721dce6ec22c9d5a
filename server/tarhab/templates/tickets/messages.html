{% extends "tickets/page.html" %}
{% block title %}{{ _("Messages stopped") if ticket.guest.opted_out_at else _("Stop messages about this event?") }}{% endblock %}
{% block ticket_body %}
<p>{{ _("You won’t get reminders or updates about this event by email or WhatsApp. Your registration isn’t affected.") }}</p>
{% if ticket.guest.opted_out_at %}
<form method="post" action="{{ url_for('.submit_opt_in', token=token, lang=language) }}"><button class="button">{{ _("Turn messages back on") }}</button></form>
{% else %}
<form method="post"><button class="button">{{ _("Stop messages") }}</button></form>
{% endif %}
{% endblock %}
{% block actions %}
<a class="button on-brand" href="{{ url_for('.show_ticket', token=token, lang=language) }}">{{ _("Open my ticket") }}</a>
{% endblock %}
