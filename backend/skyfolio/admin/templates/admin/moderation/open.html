{% extends "admin/moderation/tabs.html" %}
{% block tab %}
  {% if page.rows %}
    <ul class="rows">{% for row in page.rows %}{{ moderation.render_reported_spotting(row) }}{% endfor %}</ul>
  {% else %}
    {{ ui.render_empty_state("shield-check", "No open reports", "Photos that spotters report will appear here, oldest first.") }}
  {% endif %}
{% endblock %}
