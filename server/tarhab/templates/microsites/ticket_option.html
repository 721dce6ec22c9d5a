{% macro ticket_summary(ticket) -%}
<span class="option-text">
  <strong><bdi>{{ ticket.name }}</bdi></strong>
  {% if ticket.note %}<span class="hint">{{ ticket.note }}</span>{% endif %}
</span>
{% if ticket.status == "sold_out" -%}
<span class="badge danger">{{ _("Sold out") }}</span>
{%- elif ticket.status == "ended" -%}
<span class="badge neutral">{{ _("Sales ended") }}</span>
{%- else -%}
<span class="option-value">
  <strong>{{ ticket.price or _("Free") }}</strong>
  {% if ticket.includes_vat %}<span class="hint">{{ _("Includes VAT") }}</span>{% endif %}
</span>
{%- endif %}
{%- endmacro %}
