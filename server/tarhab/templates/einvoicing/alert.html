{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0;font-size:20px;font-weight:600">{{ subject }}</p>
<p style="margin:12px 0 0">{{ advice }}</p>
{% if details %}
<p dir="ltr" style="margin:16px 0 0;padding:14px;border-radius:14px;background:#FBEBC4;color:#7A4F00;font-weight:600;text-align:center">{{ details | join(", ") }}</p>
{% endif %}
{% endblock %}
{% block footer %}{{ _("You get this email as an owner of %(workspace)s.", workspace=workspace) }}{% endblock %}
