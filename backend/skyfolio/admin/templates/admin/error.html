{% extends "admin/standalone.html" %}
{% block title %}{{ title }}{% endblock %}
{% block lede %}{{ message }}{% endblock %}
{% block content %}
  {{ ui.render_link_button(url_for("admin.overview.show_overview"), "Go to the overview", variant="primary") }}
{% endblock %}
