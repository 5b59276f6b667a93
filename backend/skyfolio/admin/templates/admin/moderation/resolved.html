{% extends "admin/moderation/tabs.html" %}
{% block tab %}
  {% if page.rows %}
    {{ moderation.render_report_history(page) }}
  {% else %}
    {{ ui.render_empty_state("scroll-text", "Nothing resolved yet", "Reports move here once a curator has decided.") }}
  {% endif %}
{% endblock %}
