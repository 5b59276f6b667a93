<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Skyfolio</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.png') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='tokens.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='pages.css') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='page-controls.css') }}" />
  </head>
  <body>
    <header class="masthead">
      <span class="brand">
        <img src="{{ url_for('static', filename='icon.svg') }}" alt="" width="32" height="32" />
        Skyfolio
      </span>
    </header>
    <main>
      <h1>{% block title %}{% endblock %}</h1>
      <p class="lede">{% block lede %}{% endblock %}</p>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav aria-label="Skyfolio pages">
        {% for path, label in [
          ("/support", "Support"),
          ("/rules", "Rules"),
          ("/privacy", "Privacy"),
          ("/delete-account", "Delete account"),
        ] %}
        <a href="{{ path }}" {% if request.path == path %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
      </nav>
    </footer>
  </body>
</html>
