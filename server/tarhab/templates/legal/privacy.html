{% extends "pages/card.html" %}
{% block title %}{{ _("Privacy policy") }}{% endblock %}
{% block card %}
<h2>{{ _("If you use the app") }}</h2>
<p>{{ _("We keep your name, email address, language and role, and what you enter in a workspace. We use them only to run Tarhab. We show no ads and sell no data.") }}</p>
<p>{{ _("The camera reads tickets on your phone. Only the photos that you choose to attach are kept, without their location.") }}</p>
<h2>{{ _("If you are a guest") }}</h2>
<p>{{ _("The organizer of your event decides what to ask you and why. We keep your details, answers, messages and check-in times on their behalf, and their team’s phones hold a copy for check-in.") }}</p>
<p>{{ _("Your ticket page lets you cancel or stop messages. To see, correct or erase your details, ask the organizer.") }}</p>
<h2>{{ _("Who else receives data") }}</h2>
<p>{{ _("Our mail provider delivers email. Meta delivers WhatsApp messages when a team connects it. ZATCA receives the e-invoices of Saudi teams. Google’s Crashlytics receives technical crash reports from the app. Some of them work outside your country.") }}</p>
<h2>{{ _("How long we keep it") }}</h2>
<p>{{ _("Until you delete it. A deleted workspace is erased after 7 days, except its invoices, which the law requires us to keep for 6 years. Data is encrypted in transit.") }}</p>
<p><a href="{{ url_for('deletion_pages.show_email_form', lang=language) }}">{{ _("Delete your Tarhab account") }}</a></p>
<h2>{{ _("Questions") }}</h2>
<p><a href="mailto:{{ contact }}"><bdi>{{ contact }}</bdi></a></p>
{% endblock %}
