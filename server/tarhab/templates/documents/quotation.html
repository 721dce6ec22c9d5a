{% extends "documents/layout.html" %}
{% from "documents/macros.html" import fact, paragraph, party_card, stacked with context %}

{% block title %}
  {% if document.approved_at %}
    {{ stacked("عرض سعر", "Quotation") }}
  {% else %}
    {{ stacked("مسودة عرض سعر", "Draft quotation") }}
  {% endif %}
{% endblock %}

{% block facts %}
  {{ fact("رقم العرض", "Number", document.number) }}
  {{ fact("التاريخ", "Date", quotation_date) }}
  {{ fact("صالح حتى", "Valid until", document.valid_until) }}
  {{ fact("مهلة السداد بالأيام", "Days to pay", document.payment_term_days) }}
{% endblock %}

{% block parties %}
  {{ party_card("مقدّم العرض", "From", seller) }}
  {{ party_card("العميل", "Client", buyer) }}
{% endblock %}

{% block subject %}{{ paragraph("الفعالية", "Event", document.event.name) }}{% endblock %}

{% block footer %}{{ paragraph("بيانات الدفع", "Payment details", workspace.payment_instructions) }}{% endblock %}
