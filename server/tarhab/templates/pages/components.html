{#- Shared parts of the public pages. Import `with context`, because they read `language`. -#}
{% from "pages/icons.html" import icon %}

{% macro arches() -%}
<svg class="arches" viewBox="0 0 320 480" aria-hidden="true">
  <path d="M4 480V210C4 110 70 42 160 4c90 38 156 106 156 206v270M38 480V212c0-78 52-132 122-164 70 32 122 86 122 164v268M72 480V214c0-56 38-98 88-122 50 24 88 66 88 122v266M106 480V216c0-36 22-62 54-80 32 18 54 44 54 80v264"/>
</svg>
{%- endmacro %}

{% macro brand_mark() -%}
<svg class="brand-mark" viewBox="8 8 48 48" aria-hidden="true">
  <path d="M16 52V31c0-9 7-16 16-20 9 4 16 11 16 20v21"/><path d="M24 54V35c0-5 3-8 8-10 5 2 8 5 8 10v19z"/>
</svg>
{%- endmacro %}

{% macro logo(name, url) -%}
{% if url -%}
<img class="logo" src="{{ url }}" alt="{{ name }}">
{%- else -%}
<span class="logo" role="img" aria-label="{{ name }}">{{ name.split()[:2] | map("first") | join("\u200c") | upper }}</span>
{%- endif %}
{%- endmacro %}

{% macro language_link() -%}
{% if language == "ar" -%}
<a class="pill" href="?lang=en" lang="en" hreflang="en">English</a>
{%- else -%}
<a class="pill" href="?lang=ar" lang="ar" hreflang="ar">العربية</a>
{%- endif %}
{%- endmacro %}

{% macro footer() -%}
<footer class="page-footer">{{ _("Powered by Tarhab") }}</footer>
{%- endmacro %}

{% macro message(icon_name, text) -%}
<div class="message"><span class="arch-icon">{{ icon(icon_name) }}</span><p>{{ text }}</p></div>
{%- endmacro %}

{% macro notice(tone, icon_name, title, text=none, role="status") -%}
<div class="notice {{ tone }}" role="{{ role }}">
  {{ icon(icon_name) }}
  <div><strong>{{ title }}</strong>{% if text %}<p class="user-text">{{ text }}</p>{% endif %}</div>
</div>
{%- endmacro %}

{% macro fact(icon_name, title, detail=none) -%}
<div class="fact">
  <span class="icon-tile">{{ icon(icon_name) }}</span>
  <p><strong><bdi>{{ title }}</bdi></strong>{% if detail %}<span>{{ detail }}</span>{% endif %}</p>
</div>
{%- endmacro %}

{% macro field_error(name, error) -%}
{% if error %}<p class="field-error" id="{{ name }}-note">{{ icon("alert-circle-outline") }}<span>{{ error }}</span></p>{% endif %}
{%- endmacro %}

{#- `autofocus` takes effect on the first control that has it, which scrolls to the first error. #}
{% macro control_attributes(name, error, required, hint=none) -%}
id="{{ name }}" name="{{ name }}"
{%- if required %} required{% endif %}
{%- if error %} aria-invalid="true" autofocus{% endif %}
{%- if error or hint %} aria-describedby="{{ name }}-note"{% endif %}
{%- endmacro %}

{% macro field_label(name, label, required) -%}
<label for="{{ name }}"><bdi>{{ label }}</bdi>{% if not required %} <span class="optional">{{ _("(optional)") }}</span>{% endif %}</label>
{%- endmacro %}

{% macro text_field(name, label, value="", error=none, type="text", required=true, hint=none, attributes={}) -%}
<div class="field">
  {{ field_label(name, label, required) }}
  <input type="{{ type }}" value="{{ value }}" {{ control_attributes(name, error, required, hint) }}{{ attributes | xmlattr }}>
  {% if hint and not error %}<p class="hint" id="{{ name }}-note">{{ hint }}</p>{% endif %}
  {{ field_error(name, error) }}
</div>
{%- endmacro %}

{% macro select_field(name, label, options, value="", error=none, required=true) -%}
<div class="field">
  {{ field_label(name, label, required) }}
  <div class="select">
    <select {{ control_attributes(name, error, required) }}>
      <option value="">{{ _("Choose…") }}</option>
      {%- for option in options %}
      <option value="{{ option }}"{% if option == value %} selected{% endif %}>{{ option }}</option>
      {%- endfor %}
    </select>
    {{ icon("chevron-down") }}
  </div>
  {{ field_error(name, error) }}
</div>
{%- endmacro %}

{% macro checkbox_field(name, label, checked=false, error=none, required=false) -%}
<div class="field">
  <label class="checkbox">
    <input type="checkbox" value="true" {{ control_attributes(name, error, required) }}{% if checked %} checked{% endif %}>
    <bdi>{{ label }}</bdi>
  </label>
  {{ field_error(name, error) }}
</div>
{%- endmacro %}
