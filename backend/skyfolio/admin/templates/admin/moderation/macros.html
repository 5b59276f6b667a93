{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% from "admin/macros/icons.html" import render_icon %}

{% set LABEL_BY_REASON = {
  "not_sky": "Not the sky",
  "offensive": "Offensive",
  "not_their_photo": "Not their photo",
  "spam": "Spam",
  "other": "Something else",
} %}
{% set BADGE_BY_RESOLUTION = {
  none: ("Open", "warning", "flag"),
  "dismissed": ("Dismissed", "success", "check"),
  "removed": ("Photo removed", "danger", "trash"),
  "banned": ("Spotter banned", "danger", "ban"),
  "deleted_by_owner": ("Deleted by owner", "", "x"),
} %}

{% macro render_reported_spotting(row) %}
  {% set spotting = row.Spotting %}
  <li>
    <a class="row" href="{{ url_for('admin.moderation.show_spotting', spotting_id=spotting.id) }}">
      {{ ui.render_thumbnail(spotting.thumb_key) }}
      <span class="row-text">
        <strong class="truncated">{% for reason in row.reasons | unique %}{{ LABEL_BY_REASON[reason] }}{{ ", " if not loop.last }}{% endfor %}</strong>
        <span class="caption truncated">{{ row.type_name }} by {{ spotting.owner.display_name }} · {{ format_age(row.reported_at) }}</span>
      </span>
      {{ ui.render_badge("Hidden", "warning", "eye-off") if spotting.hidden_at }}
      {{ ui.render_badge(format_count(row.reasons | length, "report"), "danger", "flag") }}
    </a>
  </li>
{% endmacro %}

{% macro render_report_text(report) %}
  <span class="row-text">
    <strong>{{ LABEL_BY_REASON[report.reason] }}</strong>
    {% if report.details %}<span class="user-text">{{ report.details }}</span>{% endif %}
    <span class="caption">{{ caller() }} · {{ format_time(report.created_at) }}</span>
  </span>
{% endmacro %}

{% macro render_report_history(page) %}
  <ul class="rows">
    {% for row in page.rows %}
      {% set report = row.ContentReport %}
      <li>
        <a class="row" href="{{ url_for('.show_spotting', spotting_id=report.spotting_id) if report.spotting_id else url_for('.show_profile', profile_id=report.reported_profile_id) }}">
          {{ ui.render_thumbnail(row.thumb_key) }}
          {% call render_report_text(report) %}About {{ row.display_name }}{{ "’s photo" if report.subject == "photo" }}{% endcall %}
          {{ ui.render_badge(*BADGE_BY_RESOLUTION[report.resolution]) }}
        </a>
      </li>
    {% endfor %}
  </ul>
{% endmacro %}

{% macro render_history_section(page) %}
  <section class="card flush">
    <div class="card-header"><h2>This spotter’s history</h2></div>
    {% if page.rows %}
      {{ render_report_history(page) }}
    {% else %}
      {{ ui.render_empty_state("shield-check", "A clean record", "Nobody has reported this spotter.") }}
    {% endif %}
  </section>
  {{ ui.render_pagination(page) }}
{% endmacro %}

{% macro render_ban_action(profile) %}
  {% if profile.banned_at %}
    {{ forms.render_action(url_for(".unban_profile", profile_id=profile.id), "Lift the ban", "undo-2") }}
  {% else %}
    {{ forms.render_confirmed_action(
      url_for(".ban_profile", profile_id=profile.id), "Ban spotter", "ban", "Ban " ~ profile.display_name ~ "?",
      "They are signed out and their spottings are hidden until you lift the ban. Reference photos and daily features made from their spottings are deleted for good.") }}
  {% endif %}
{% endmacro %}
