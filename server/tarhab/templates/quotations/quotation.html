{% extends "pages/layout.html" %}
{% import "pages/components.html" as ui with context %}
{% set status = quotation.current_status %}
{% set errors = error and error.field_errors or {} %}
{% block title %}{{ _("Quotation") }} {{ quotation.number }} · {{ workspace.name }}{% endblock %}
{% block head %}
  {{- super() }}
  <meta property="og:title" content="{{ self.title() }}">
  <meta property="og:description" content="{{ quotation.event.name }}">
  <meta property="og:image" content="{{ link_image_url }}">
{% endblock %}
{% block body_class %}event-page quotation-page{% endblock %}
{% block body %}
<header class="hero">
  {{ ui.arches() }}
  <div class="top-bar">{{ ui.logo(workspace.name, logo_url) }}{{ ui.language_link() }}</div>
  <div class="hero-text">
    <h1>{{ _("Quotation") }} <bdi class="amount">{{ quotation.number }}</bdi></h1>
    <p>{{ _("From") }} <bdi>{{ workspace.name }}</bdi> · {{ _("Prepared for") }} <bdi>{{ buyer.name }}</bdi></p>
  </div>
</header>
<main class="event">
  <div class="details stack">
    {% if error and not (errors.name or errors.reason) %}
    {{ ui.notice("danger", "alert-circle-outline", _("Your answer wasn’t recorded"), error.message, role="alert") }}
    {% endif %}
    {% if status == "expired" %}
    {{ ui.notice("warning", "calendar-remove", _("This quotation has expired"), _("It was valid until %(date)s. Ask us for an updated one.", date=valid_until)) }}
    {% elif status == "rejected" %}
    {{ ui.notice("neutral", "alert-circle-outline", _("Quotation declined"), _("Declined on %(date)s. Contact us if you’d like a revised one.", date=answered_on)) }}
    {% elif status != "sent" %}
    {{ ui.notice("success", "check-circle", _("Quotation accepted"), _("Accepted by %(name)s on %(date)s. Thank you.", name="\u2068%s\u2069" % quotation.accepted_by_name, date=answered_on) if quotation.accepted_by_name else _("Accepted on %(date)s. Thank you.", date=answered_on)) }}
    {% endif %}
    {{ ui.fact("calendar", quotation.event.name, schedule.dates) }}
    {% if status == "sent" %}{{ ui.fact("clock-outline", _("Valid until %(date)s", date=valid_until)) }}{% endif %}
    {% include "quotations/lines.html" %}
    {% if quotation.notes %}
    <section class="terms"><h2>{{ _("Notes") }}</h2><p class="user-text">{{ quotation.notes }}</p></section>
    {% endif %}
    <section class="terms">
      <h2>{{ _("Payment") }}</h2>
      <p>{{ ngettext("Due within %(num)d day of the invoice.", "Due within %(num)d days of the invoice.", quotation.payment_term_days) if quotation.payment_term_days else _("Due when the invoice is issued.") }}</p>
      {% if workspace.payment_instructions %}<p class="user-text">{{ workspace.payment_instructions }}</p>{% endif %}
    </section>
    <p class="hint">
      <bdi>{{ seller.name }}</bdi>
      {%- if seller.vat_number %} · {{ _("VAT no") }} <bdi>{{ seller.vat_number }}</bdi>{% endif %}
      {%- if seller.cr_number %} · {{ _("CR no") }} <bdi>{{ seller.cr_number }}</bdi>{% endif %}
    </p>
  </div>
  {% if status == "sent" %}{% include "quotations/answer_forms.html" %}{% endif %}
</main>
{{ ui.footer() }}
{% endblock %}
