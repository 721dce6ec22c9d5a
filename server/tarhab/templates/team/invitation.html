{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0;font-size:20px;font-weight:600">{{ _("%(inviter)s invited you to %(workspace)s.", inviter=inviter, workspace=workspace) }}</p>
<p style="margin:12px 0 0">{{ _("Open the Tarhab app and sign in with this address to accept:") }}</p>
<p dir="ltr" style="margin:16px 0 0;padding:14px;border-radius:14px;background:#DEE2EA;color:#293856;font-weight:600;text-align:center">{{ email }}</p>
{% endblock %}
{% block footer %}{{ _("If you don’t know this team, you can ignore this email.") }}{% endblock %}
