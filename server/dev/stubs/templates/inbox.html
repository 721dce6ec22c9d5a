<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Tarhab dev inbox</title>
  <style>
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; background: #f0ebe6; font: 15px/1.5 system-ui; }
    a { display: block; margin: 0.5rem 0; padding: 0.75rem 1rem; border-radius: 12px; background: #fcfaf7; color: #17171c; text-decoration: none; }
    small { display: block; color: #5c5c66; }
  </style>
  <h1>Dev inbox</h1>
  {% for mail in mails %}
  <a href="/mail/{{ mail.id }}"><b dir="auto">{{ mail.subject }}</b><small>{{ mail.to }}</small></a>
  {% else %}
  <p>No mail yet. Reload after the app sends some.</p>
  {% endfor %}
</html>
