{# A document is bilingual whatever the request's language, so both texts are written here. #}
{% macro label(arabic, english) -%}
  {% set texts = [arabic, english] if is_arabic_first else [english, arabic] -%}
  <span class="label"><bdi>{{ texts[0] }}</bdi> · <bdi>{{ texts[1] }}</bdi></span>
{%- endmacro %}

{% macro stacked(arabic, english) -%}
  {% set texts = [arabic, english] if is_arabic_first else [english, arabic] -%}
  <span class="first">{{ texts[0] }}</span><span class="second">{{ texts[1] }}</span>
{%- endmacro %}

{% macro fact(arabic, english, value) -%}
  <div>{{ label(arabic, english) }}<b><bdi>{{ value }}</bdi></b></div>
{%- endmacro %}

{% macro paragraph(arabic, english, text) -%}
  {% if text %}
    <section class="paragraph">
      {{ label(arabic, english) }}
      {% for text_line in text.splitlines() %}<p><bdi>{{ text_line }}</bdi></p>{% endfor %}
    </section>
  {% endif %}
{%- endmacro %}

{% macro party_card(arabic, english, party) -%}
  {% set address = [
    [party.building_number, party.street] | select | join(" "),
    party.district,
    [party.city, party.postal_code] | select | join(" "),
  ] | select | join("، " if is_arabic_first else ", ") %}
  <div class="party">
    {{ label(arabic, english) }}
    <h2><bdi>{{ party.name }}</bdi></h2>
    {% if address %}<p><bdi>{{ address }}</bdi></p>{% endif %}
    {% if party.vat_number %}<p>{{ label("الرقم الضريبي", "VAT no") }} <bdi>{{ party.vat_number }}</bdi></p>{% endif %}
    {% if party.cr_number %}<p>{{ label("السجل التجاري", "CR no") }} <bdi>{{ party.cr_number }}</bdi></p>{% endif %}
  </div>
{%- endmacro %}
