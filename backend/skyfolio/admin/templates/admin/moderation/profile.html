{% extends "admin/layout.html" %}
{% import "admin/moderation/macros.html" as moderation %}
{% block back %}{{ ui.render_back_link(url_for(".list_open_reports"), "Reports") }}{% endblock %}
{% block title %}{{ profile.display_name }}{% endblock %}
{% block lede %}
  Joined {{ format_date(profile.created_at) }} · {{ format_count(profile.stars, "star") }}
  {{ ui.render_badge("Banned " ~ format_date(profile.banned_at), "danger", "ban") if profile.banned_at }}
{% endblock %}
{% block actions %}{{ moderation.render_ban_action(profile) }}{% endblock %}
{% block content %}{{ moderation.render_history_section(page) }}{% endblock %}
