{% extends "mail/layout.html" %}
{% block content %}
<p style="margin:0">{{ _("You deleted %(workspace)s. Its export holds your records as spreadsheets, with receipts and e-invoice files.", workspace=workspace) }}</p>
<p style="margin:20px 0"><a href="{{ url }}" style="display:block;padding:13px;border-radius:14px;background:#293856;color:#F8FAFC;font-weight:600;text-align:center;text-decoration:none">{{ _("Download the export") }}</a></p>
<p style="margin:0">{{ _("The link works for 7 days after the deletion. Anyone who has it can download your records, so keep it private.") }}</p>
{% endblock %}
