{% extends "admin/layout.html" %}
{% from "admin/moderation/macros.html" import render_reported_spotting %}
{% block title %}Overview{% endblock %}
{% block lede %}{{ days[0].strftime("%A") }} {{ format_date(days[0]) }}. Here is what needs a curator.{% endblock %}
{% block actions %}
  {{ ui.render_link_button(url_for("admin.editor.create_feature"), "New feature", "plus", "primary") }}
{% endblock %}
{% block content %}
  {% set report_count = count_reported_spottings() %}
  {% set reports_url = url_for("admin.moderation.list_open_reports") %}
  {% set calendar_url = url_for("admin.schedule.show_calendar") %}
  {% set missing_photos_url = url_for("admin.reference_photos.list_types", filter="missing") %}
  <div class="stats">
    {{ ui.render_stat("flag", "danger" if report_count else "success", ui.format_report_count(report_count), "Reported photos", reports_url) }}
    {{ ui.render_stat("calendar-days", "warning" if empty_day_count > queued_count else "success", empty_day_count, "Empty days ahead", calendar_url) }}
    {{ ui.render_stat("list-ordered", "accent", queued_count, "Features in the queue", url_for("admin.schedule.show_queue")) }}
    {{ ui.render_stat("images", "rare", types_without_photo | length, "Types without a photo", missing_photos_url) }}
  </div>

  <section class="card stack">
    <div class="card-header"><h2>The next two weeks</h2><a href="{{ calendar_url }}">Open the calendar</a></div>
    <ol class="day-grid">
      {% from "admin/daily/macros.html" import render_day %}
      {% for day in days %}
        {{ render_day(day, features_by_date.get(day), day.strftime("%a ") ~ day.day, is_today=loop.first) }}
      {% endfor %}
    </ol>
  </section>

  <div class="columns">
    <section class="card flush">
      <div class="card-header"><h2>Open reports</h2><a href="{{ reports_url }}">See all reports</a></div>
      {% if reports %}
        <ul class="rows">{% for row in reports %}{{ render_reported_spotting(row) }}{% endfor %}</ul>
      {% else %}
        {{ ui.render_empty_state("shield-check", "No open reports", "Photos that spotters report will appear here.") }}
      {% endif %}
    </section>
    <section class="card flush">
      <div class="card-header"><h2>Waiting longest for votes</h2></div>
      {% if waiting_spottings %}
        <ul class="rows">
          {% for spotting, type_name in waiting_spottings %}
            <li>
              <a class="row" href="{{ url_for('admin.moderation.show_spotting', spotting_id=spotting.id) }}">
                {{ ui.render_thumbnail(spotting.thumb_key) }}
                <span class="row-text">
                  <span class="serif">{{ type_name }}</span>
                  <span class="caption truncated">{{ spotting.owner.display_name }} · {{ format_age(spotting.created_at) }}</span>
                </span>
                {{ ui.render_badge(spotting.vote_count ~ " of " ~ required_vote_count ~ " votes", "warning", "hourglass") }}
              </a>
            </li>
          {% endfor %}
        </ul>
      {% else %}
        {{ ui.render_empty_state("hourglass", "Nothing is waiting", "Every spotting has had its votes.") }}
      {% endif %}
    </section>
  </div>

  <section class="card stack">
    <div class="card-header"><h2>Types without a reference photo</h2><a href="{{ missing_photos_url }}">See all types</a></div>
    {% if types_without_photo %}
      <ul class="chips">
        {% for formation_type, _ in types_without_photo[:18] %}
          <li><a href="{{ url_for('admin.reference_photos.show_gallery', type_id=formation_type.id) }}">{{ formation_type.name }}</a></li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.render_empty_state("images", "The guide is fully pictured", "Every type has a reference photo.") }}
    {% endif %}
  </section>
{% endblock %}
