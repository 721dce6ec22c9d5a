{% import "pages/components.html" as ui with context %}
<section class="registration stack">
  <form method="post" action="?lang={{ language }}" novalidate>
    <input type="hidden" name="revision" value="{{ quotation.revision }}">
    <input type="hidden" name="answer" value="accept">
    <h2>{{ _("Your answer") }}</h2>
    {{ ui.text_field("name", _("Full name"), form.get("name", ""), errors.name, hint=_("By accepting, you agree to this quotation for %(total)s.", total=format_price(quotation.total)), attributes={"autocomplete": "name", "autocapitalize": "words", "maxlength": max_name_length}) }}
    <button class="button">{{ _("Accept quotation") }}</button>
  </form>
  <details class="decline"{{ " open" if form.get("answer") == "decline" }}>
    <summary>{{ _("Decline this quotation") }}</summary>
    <form method="post" action="?lang={{ language }}" novalidate>
      <input type="hidden" name="revision" value="{{ quotation.revision }}">
      <input type="hidden" name="answer" value="decline">
      <div class="field">
        {{ ui.field_label("reason", _("Why are you declining?"), true) }}
        <textarea rows="3" maxlength="{{ max_reason_length }}" {{ ui.control_attributes("reason", errors.reason, true) }}>{{ form.get("reason", "") }}</textarea>
        {{ ui.field_error("reason", errors.reason) }}
      </div>
      <button class="button danger">{{ _("Decline quotation") }}</button>
    </form>
  </details>
</section>
