{% extends "documents/layout.html" %}
{% from "documents/macros.html" import fact, paragraph, party_card, stacked with context %}
{% set original = document.original_invoice %}

{% block title %}
  {{ stacked(*{
    "invoice": ("فاتورة", "Invoice"),
    "tax_invoice": ("فاتورة ضريبية", "Tax invoice"),
    "simplified_tax_invoice": ("فاتورة ضريبية مبسطة", "Simplified tax invoice"),
    "credit_note": ("إشعار دائن", "Credit note"),
  }[document.title]) }}
{% endblock %}

{% block facts %}
  {{ fact("رقم الإشعار" if original else "رقم الفاتورة", "Number", document.number) }}
  {{ fact("تاريخ الإصدار", "Issued", document.local_issued_at.strftime("%Y-%m-%d %H:%M")) }}
  {{ fact("تاريخ التوريد", "Supplied", document.supply_date) }}
  {% if original %}
    {{ fact("الفاتورة الأصلية", "Original invoice", original.number) }}
  {% else %}
    {{ fact("الاستحقاق", "Due", document.due_date) }}
  {% endif %}
{% endblock %}

{% block parties %}
  {{ party_card("البائع", "Seller", seller) }}
  {{ party_card("المشتري", "Buyer", buyer) }}
{% endblock %}

{% block subject %}{{ paragraph("سبب الإشعار", "Reason", document.credit_reason) }}{% endblock %}

{% block footer %}
  {% if not original %}{{ paragraph("بيانات الدفع", "Payment details", workspace.payment_instructions) }}{% endif %}
{% endblock %}
