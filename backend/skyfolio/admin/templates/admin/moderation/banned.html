{% extends "admin/moderation/tabs.html" %}
{% block tab %}
  {% if page.rows %}
    <ul class="rows">
      {% for (profile,) in page.rows %}
        <li class="row">
          <span class="symbol danger">{{ render_icon("ban") }}</span>
          <span class="row-text">
            <a class="row-link" href="{{ url_for('.show_profile', profile_id=profile.id) }}">{{ profile.display_name }}</a>
            <span class="caption">Banned {{ format_date(profile.banned_at) }}</span>
          </span>
          {{ moderation.render_ban_action(profile) }}
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ ui.render_empty_state("users", "Nobody is banned", "You can ban a spotter from one of their reports.") }}
  {% endif %}
{% endblock %}
