{% extends "admin/layout.html" %}
{% block title %}Daily features{% endblock %}
{% block lede %}What members read each morning. An empty day takes the first feature in the queue.{% endblock %}
{% block actions %}
  {{ ui.render_link_button(url_for("admin.editor.create_feature"), "New feature", "plus", "primary") }}
{% endblock %}
{% block content %}
  {{ ui.render_tabs("Daily features", [
    (url_for(".show_calendar"), "Calendar", request.endpoint == "admin.schedule.show_calendar"),
    (url_for(".show_queue"), "Queue · " ~ queued_count, request.endpoint == "admin.schedule.show_queue"),
    (url_for(".list_drafts"), "Drafts · " ~ draft_count, request.endpoint == "admin.schedule.list_drafts"),
  ]) }}
  {% block tab %}{% endblock %}
{% endblock %}
