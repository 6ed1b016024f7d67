<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}">
  </head>
  <body>
    <header>
      <strong>{% block provider %}{% endblock %}</strong>
      <span class="tag">Test mode</span>
    </header>
    <main>
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{% block icon %}{% endblock %}</svg>
      {% block content %}{% endblock %}
    </main>
    <footer>This is a sandbox. No real money moves.</footer>
  </body>
</html>
