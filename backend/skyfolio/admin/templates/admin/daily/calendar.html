{% extends "admin/daily/tabs.html" %}
{% from "admin/daily/macros.html" import render_day %}
{% block tab %}
  <section class="card stack">
    <div class="card-header">
      <h2>{{ month.strftime("%B %Y") }}</h2>
      <div class="actions">
        <a class="button icon-only" href="{{ url_for('.show_calendar', month=previous_month) }}" aria-label="Previous month">{{ render_icon("chevron-left") }}</a>
        {{ ui.render_link_button(url_for(".show_calendar"), "This month") }}
        <a class="button icon-only" href="{{ url_for('.show_calendar', month=next_month) }}" aria-label="Next month">{{ render_icon("chevron-right") }}</a>
      </div>
    </div>
    <div class="day-grid weekdays caption" aria-hidden="true">
      {% for day in days[:7] %}<span>{{ day.strftime("%a") }}</span>{% endfor %}
    </div>
    <ol class="day-grid">
      {% for day in days %}
        {% set label = day.day if day.month == month.month else day.day ~ day.strftime(" %b") %}
        {{ render_day(day, features_by_date.get(day), label, is_today=day == today, has_passed=day < earliest_date) }}
      {% endfor %}
    </ol>
  </section>
{% endblock %}
