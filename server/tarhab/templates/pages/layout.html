{#- The frame of every public page. Render with `pages.rendering.render_page`. -#}
<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="#293856">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %}</title>
  {% block head %}<meta name="robots" content="noindex">{% endblock %}
  <link rel="icon" href="{{ url_for('static', filename='favicon.png') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='pages.css', v=stylesheet_hash) }}">
</head>
<body class="{% block body_class %}{% endblock %}">
{% block body %}{% endblock %}
</body>
</html>
