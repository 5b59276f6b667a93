{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% from "admin/macros/icons.html" import render_icon %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Skyfolio console</title>
    <link rel="icon" href="{{ url_for('static', filename='icon.png') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='tokens.css') }}" />
    {% for name in ["base", "layout", "controls", "components", "photos", "preview"] %}
      <link rel="stylesheet" href="{{ url_for('admin.static', filename=name ~ '.css') }}" />
    {% endfor %}
    {% for name in ["forms", "preview"] %}
      <script type="module" src="{{ url_for('admin.static', filename=name ~ '.js') }}"></script>
    {% endfor %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
