{% from "documents/macros.html" import label, paragraph, stacked with context -%}
<!doctype html>
<html lang="{{ 'ar' if is_arabic_first else 'en' }}" dir="{{ 'rtl' if is_arabic_first else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
  <title>{{ document.number }}</title>
  <style>
    {% for weight, url in font_urls.items() %}
    @font-face { font-family: Plex; font-weight: {{ weight }}; src: url({{ url }}); }
    {% endfor %}
    {% include "documents/document.css" %}
  </style>
</head>
<body>
  <header>
    <h1>{% block title %}{% endblock %}</h1>
    {% if logo_url %}
      <img class="logo" src="{{ logo_url }}" alt="{{ workspace.name }}">
    {% else %}
      <b class="wordmark"><bdi>{{ workspace.name }}</bdi></b>
    {% endif %}
  </header>
  <section class="facts">{% block facts %}{% endblock %}</section>
  <section class="parties">{% block parties %}{% endblock %}</section>
  {% block subject %}{% endblock %}

  <table>
    <thead>
      <tr>
        <th>{{ stacked("الوصف", "Description") }}</th>
        <th>{{ stacked("الكمية", "Qty") }}</th>
        <th>{{ stacked("سعر الوحدة", "Unit price") }}</th>
        <th>{{ stacked("الصافي", "Net") }}</th>
        <th>{{ stacked("النسبة", "VAT rate") }}</th>
        <th>{{ stacked("الضريبة", "VAT") }}</th>
        <th>{{ stacked("الإجمالي", "Total") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for line in lines %}
        {% set exemption = exemption_texts[loop.index0] %}
        <tr>
          <td>
            <bdi>{{ line.description }}</bdi>
            {% if line.exemption_reason %}
              <span class="label"><bdi>{{ line.exemption_reason }}</bdi></span>
            {% elif exemption.ar %}
              {{ label(exemption.ar, exemption.en) }}
            {% endif %}
          </td>
          <td>{{ format_number(line.qty) }}</td>
          <td>{{ format_amount(line.unit_price) }}</td>
          <td>{{ format_amount(line.net_amount) }}</td>
          <td><bdi>{{ format_number(line.vat_rate * 100) }}%</bdi></td>
          <td>{{ format_amount(line.vat_amount) }}</td>
          <td>{{ format_amount(line.total) }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>

  <section class="summary">
    {% if qr_code_url %}<img class="qr-code" src="{{ qr_code_url }}" alt="QR code">{% endif %}
    <div class="totals">
      <div>{{ label("الإجمالي قبل الضريبة", "Subtotal") }}<span>{{ format_amount(document.subtotal) }}</span></div>
      <div>{{ label("ضريبة القيمة المضافة", "VAT") }}<span>{{ format_amount(document.vat_total) }}</span></div>
      <div class="total">
        {{ label("الإجمالي", "Total") }}
        <bdi>{{ workspace.currency }} {{ format_amount(document.total) }}</bdi>
      </div>
    </div>
  </section>
  {{ paragraph("ملاحظات", "Notes", document.notes) }}
  <footer>{% block footer %}{% endblock %}</footer>
</body>
</html>
