<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Dev identity provider</title>
  <style>
    body { max-width: 22rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.5 system-ui; }
    input, select, button { display: block; box-sizing: border-box; width: 100%; margin-bottom: 1rem; padding: 0.6rem; font: inherit; }
  </style>
  <h1>Dev identity provider</h1>
  <form method="post">
    <label>Email <input name="email" type="email" value="owner@sadu.example" required></label>
    <label>Name <input name="name"></label>
    <label>Scenario
      <select name="scenario">{% for scenario in scenarios %}<option>{{ scenario }}</option>{% endfor %}</select>
    </label>
    <button>Sign in</button>
  </form>
</html>
