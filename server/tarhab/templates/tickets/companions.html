{#- One card for each companion, under the invitee's own ticket. -#}
{% for companion in ticket.companions %}
<section class="card companion">
  <div class="card-heading">
    <p>{{ _("Companion %(number)d", number=loop.index) }}</p>
    <h2><bdi>{{ companion.name }}</bdi></h2>
  </div>
  <img class="qr-code" src="{{ url_for('.get_qr_image', token=companion.ticket_token) }}" width="260" height="260" alt="{{ _('QR code of %(name)s', name=companion.name) }}">
  <a class="button outlined" href="{{ url_for('.show_ticket', token=companion.ticket_token, lang=language) }}">{{ _("Open this ticket to share it") }}</a>
</section>
{% endfor %}
