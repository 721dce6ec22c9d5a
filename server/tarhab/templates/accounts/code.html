{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0">{{ instruction }}</p>
<p dir="ltr" style="margin:16px 0;padding:16px;border-radius:14px;background:#DEE2EA;color:#293856;font-size:32px;font-weight:600;letter-spacing:6px;text-align:center">{{ code }}</p>
<p style="margin:0">{{ _("It works once, for 10 minutes.") }}</p>
{% endblock %}
{% block footer %}{{ _("If you didn’t ask for it, you can ignore this email.") }}{% endblock %}
