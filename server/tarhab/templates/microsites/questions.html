{% import "pages/components.html" as ui with context %}

{#- The event's own form fields. `questions` holds (field, label) pairs. #}
{% macro question_fields(questions, form, errors, max_length) -%}
{% for field, label in questions %}
{% set name = "answers.%s" % field.id %}
{% set value = form.get(name, "") %}
{% if field.kind == "select" %}
{{ ui.select_field(name, label, field.options, value, errors.get(name), field.required) }}
{% elif field.kind == "checkbox" %}
{{ ui.checkbox_field(name, label, value, errors.get(name), field.required) }}
{% else %}
{{ ui.text_field(name, label, value, errors.get(name), "tel" if field.kind == "phone" else field.kind, field.required, attributes={"maxlength": max_length}) }}
{% endif %}
{% endfor %}
{%- endmacro %}
