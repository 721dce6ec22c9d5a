{#- A short page: a heading and one card on the brand color. Fill `title`, `card` and `actions`. -#}
{% extends "pages/layout.html" %}
{% import "pages/components.html" as ui with context %}
{% block body_class %}brand-page{% endblock %}
{% block body %}
{{ ui.arches() }}
<header class="top-bar">{% block organizer %}{{ ui.brand_mark() }}{% endblock %}{{ ui.language_link() }}</header>
<main class="narrow">
  <div class="page-heading">
    <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
    {% block subheading %}{% endblock %}
  </div>
  <div class="card">{% block card %}{% endblock %}</div>
  {% block actions %}{% endblock %}
</main>
{{ ui.footer() }}
{% endblock %}
