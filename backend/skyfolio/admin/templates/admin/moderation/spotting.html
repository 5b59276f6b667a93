{% extends "admin/layout.html" %}
{% import "admin/moderation/macros.html" as moderation %}
{% block back %}{{ ui.render_back_link(url_for(".list_open_reports"), "Reports") }}{% endblock %}
{% block title_class %}serif{% endblock %}
{% block title %}{{ type_name }}{% endblock %}
{% block lede %}
  By <a href="{{ url_for('.show_profile', profile_id=spotting.user_id) }}">{{ spotting.owner.display_name }}</a>
  · {{ get_country_name(spotting.country) }} · uploaded {{ format_time(spotting.created_at) }}
{% endblock %}
{% block content %}
  {{ ui.render_banner("warning", "Reports have hidden this photo from everyone but its owner.") if spotting.hidden_at }}
  <div class="columns with-aside">
    <figure class="card flush evidence">
      <img src="{{ create_image_url(spotting.display_key or spotting.image_key) }}" alt="The spotting’s photo" />
      <figcaption class="row">
        <span class="row-text">
          <span class="caption">Their note</span>
          <span class="user-text">{{ spotting.note or "None" }}</span>
        </span>
        {{ ui.render_badge(spotting.state | replace("_", " ") | capitalize) }}
      </figcaption>
    </figure>
    <div class="stack">
      <section class="card flush">
        <div class="card-header"><h2>{{ format_count(open_reports | length, "open report") if open_reports else "No open reports" }}</h2></div>
        {% if open_reports %}
          <ul class="rows">
            {% for report in open_reports %}
              <li class="row">{% call moderation.render_report_text(report) %}About the {{ report.subject }}{% endcall %}</li>
            {% endfor %}
          </ul>
        {% endif %}
      </section>
      <section class="card stack decision">
        <h2>Your decision</h2>
        {% if open_reports or spotting.hidden_at %}
          {{ forms.render_action(url_for(".dismiss_reports", spotting_id=spotting.id), "Dismiss reports" if open_reports else "Show it again", "check") }}
        {% endif %}
        {{ forms.render_confirmed_action(
          url_for(".remove_spotting", spotting_id=spotting.id), "Remove spotting", "trash", "Remove this spotting?",
          "The photo, its votes and its stars are deleted for good, also from the owner’s collection.") }}
        {{ moderation.render_ban_action(spotting.owner) }}
      </section>
    </div>
  </div>
  {{ moderation.render_history_section(page) }}
{% endblock %}
