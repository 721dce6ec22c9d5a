{% extends "mail/layout.html" %}
{% block sender %}<bdi>{{ workspace_name }}</bdi>{% endblock %}
{% block content %}
<div style="overflow-wrap:anywhere">
  {%- for text, variable in parts -%}
    {%- if variable == "qr_link" -%}
      <a href="{{ text }}" dir="ltr" style="color:#293856;font-weight:600;word-break:break-all">{{ text }}</a>
    {%- elif variable -%}
      <bdi style="font-weight:600">{{ text }}</bdi>
    {%- else -%}
      {%- for line in text.split("\n") %}{% if not loop.first %}<br>{% endif %}{{ line }}{% endfor -%}
    {%- endif -%}
  {%- endfor -%}
</div>
{%- if qr_content_id %}
<p style="margin:20px 0 0;text-align:center"><img src="cid:{{ qr_content_id }}" width="240" height="240" alt="{{ _('Your QR code') }}" style="border:1px solid #DDD6CC;border-radius:16px"></p>
{%- endif %}
{% endblock %}
{% block footer %}
{%- if opt_out_url %}
<a href="{{ opt_out_url }}" style="color:#5C5C66">{{ _("Unsubscribe from this event’s messages") }}</a>
{%- else %}
{{ _("This is a test, so its ticket isn’t valid.") }}
{%- endif %}
{% endblock %}
