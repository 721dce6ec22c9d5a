{% extends "mail/layout.html" %}
{% block sender %}<bdi>{{ ticket.workspace.name }}</bdi>{% endblock %}
{% block content %}
{%- set schedule = ticket.schedule %}
<p style="margin:0;color:#5C5C66">{{ _("A personal invitation for") }} <bdi>{{ ticket.guest.name }}</bdi></p>
<h1 style="margin:2px 0 12px;font-size:24px;line-height:1.3;font-weight:600"><bdi>{{ ticket.event.name }}</bdi></h1>
<p style="margin:0;font-weight:600">{{ schedule.dates }}</p>
<p style="margin:0;color:#5C5C66">{{ schedule.times }}</p>
<p style="margin:0 0 20px;color:#5C5C66"><bdi>{{ ticket.event.venue }}</bdi></p>
<a href="{{ ticket.url }}" style="display:block;padding:12px;border-radius:14px;background:#293856;color:#F8FAFC;font-weight:600;text-align:center;text-decoration:none">{{ _("Accept or decline") }}</a>
{% endblock %}
{% block footer %}
{{ _("Please let us know whether you can come:") }}<br>
<a href="{{ ticket.url }}" dir="ltr" style="color:#293856;word-break:break-all">{{ ticket.url }}</a>
{% endblock %}
