{% extends "admin/layout.html" %}
{% import "admin/moderation/macros.html" as moderation %}
{% block title %}Reports{% endblock %}
{% block lede %}Reports from three spotters hide a photo from everyone until you decide.{% endblock %}
{% block content %}
  {{ ui.render_tabs("Reports", [
    (url_for(".list_open_reports"), "Open", request.endpoint == "admin.moderation.list_open_reports"),
    (url_for(".list_resolved_reports"), "Resolved", request.endpoint == "admin.moderation.list_resolved_reports"),
    (url_for(".list_banned_profiles"), "Banned spotters", request.endpoint == "admin.moderation.list_banned_profiles"),
  ]) }}
  <div class="card flush">{% block tab %}{% endblock %}</div>
  {{ ui.render_pagination(page) }}
{% endblock %}
