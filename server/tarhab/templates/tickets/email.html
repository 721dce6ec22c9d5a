{% extends "mail/layout.html" %}
{% block sender %}<bdi>{{ ticket.workspace.name }}</bdi>{% endblock %}
{% block content %}
{%- set schedule = ticket.schedule %}
<p style="margin:0;color:#5C5C66">{{ _("You’re registered") }}</p>
<h1 style="margin:2px 0 12px;font-size:24px;line-height:1.3;font-weight:600"><bdi>{{ ticket.event.name }}</bdi></h1>
<p style="margin:0;font-weight:600">{{ schedule.dates }}</p>
<p style="margin:0;color:#5C5C66">{{ schedule.times }}</p>
<p style="margin:0;color:#5C5C66"><bdi>{{ ticket.event.venue }}</bdi></p>
<p style="margin:20px 0 4px;text-align:center"><img src="cid:{{ qr_content_id }}" width="240" height="240" alt="{{ _('Ticket QR code') }}" style="border:1px solid #DDD6CC;border-radius:16px"></p>
<p style="margin:0 0 20px;color:#5C5C66;text-align:center">{{ _("Show this code at the door") }}</p>
<table role="presentation" cellpadding="0" cellspacing="0" style="width:100%;table-layout:fixed;border-top:2px dashed #DDD6CC;word-wrap:break-word">
  <tr>
    {%- for label, value in [(_("Guest"), ticket.guest.name), (_("Ticket"), ticket.ticket_type.name)] %}
    <td valign="top" style="padding:16px 0 20px">
      <div style="color:#5C5C66;font-size:13px">{{ label }}</div>
      <div style="font-size:17px;font-weight:600"><bdi>{{ value }}</bdi></div>
    </td>
    {%- endfor %}
  </tr>
</table>
{%- if ticket.guest.payment_due %}
<div style="margin:0 0 20px;padding:12px 16px;border-radius:14px;background:#FBEBC4;color:#7A4F00">
  <div style="font-weight:600">{{ _("Payment due") }}: {{ ticket.price_label }}</div>
  {%- for line in (ticket.workspace.payment_instructions or _("The organizer will contact you about payment.")).splitlines() %}
  <div dir="auto">{{ line }}</div>
  {%- endfor %}
</div>
{%- endif %}
{%- if ticket.companions %}
<p style="margin:0 0 20px">{{ _("Your companions’ QR codes are on your ticket page.") }}</p>
{%- endif %}
<a href="{{ ticket.url }}" style="display:block;padding:12px;border-radius:14px;background:#293856;color:#F8FAFC;font-weight:600;text-align:center;text-decoration:none">{{ _("Open my ticket") }}</a>
{% endblock %}
{% block footer %}
{{ _("Can’t make it? Cancel from your ticket page:") }}<br>
<a href="{{ ticket.url }}" dir="ltr" style="color:#293856;word-break:break-all">{{ ticket.url }}</a>
{% endblock %}
