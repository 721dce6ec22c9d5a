<section class="priced-lines" aria-label="{{ _('Line items') }}">
  <ul>
    {% for line in quotation.lines %}
    <li>
      <p>
        <strong><bdi>{{ line.description }}</bdi></strong>
        <span class="hint"><bdi>{{ format_number(line.qty) }}</bdi> × <bdi>{{ format_amount(line.unit_price) }}</bdi> · {{ _("VAT") }} <bdi dir="ltr">{{ format_number(line.vat_rate * 100) }}%</bdi></span>
        {% if line.exemption_text %}<span class="hint"><bdi>{{ line.exemption_text }}</bdi></span>{% endif %}
      </p>
      <strong class="amount">{{ format_amount(line.net_amount) }}</strong>
    </li>
    {% endfor %}
  </ul>
  <dl>
    <div><dt>{{ _("Subtotal") }}</dt><dd class="amount">{{ format_amount(quotation.subtotal) }}</dd></div>
    <div><dt>{{ _("VAT") }}</dt><dd class="amount">{{ format_amount(quotation.vat_total) }}</dd></div>
    <div class="total"><dt>{{ _("Total") }}</dt><dd class="amount">{{ format_price(quotation.total) }}</dd></div>
  </dl>
</section>
