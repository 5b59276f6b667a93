{% extends "admin/layout.html" %}
{% macro build_editor_url(spotting_id=none) -%}
  {{ url_for(".edit_feature", feature_id=feature_id, spotting_id=spotting_id) if feature_id else url_for(".create_feature", date=requested_date, spotting_id=spotting_id) }}
{%- endmacro %}
{% block back %}{{ ui.render_back_link(build_editor_url(), "Back to the feature") }}{% endblock %}
{% block title %}Choose a member’s spotting{% endblock %}
{% block lede %}Confirmed spottings by current members who let curators use their photos, newest first.{% endblock %}
{% block actions %}
  <form class="actions">
    {% if feature_id %}<input type="hidden" name="feature_id" value="{{ feature_id }}" />{% endif %}
    {% if requested_date %}<input type="hidden" name="date" value="{{ requested_date }}" />{% endif %}
    <select name="type_id" aria-label="Type">
      <option value="">All types</option>
      {% for formation_type, _ in type_rows %}
        <option value="{{ formation_type.id }}" {{ "selected" if formation_type.id == request.args.type_id }}>{{ formation_type.name }}</option>
      {% endfor %}
    </select>
    <button class="button">Filter</button>
  </form>
{% endblock %}
{% block content %}
  {% if page.rows %}
    <ul class="photo-grid">
      {% for row in page.rows %}
        {% set spotting = row.Spotting %}
        {% call ui.render_photo_card(spotting.thumb_key, spotting.image_key, row.type_name ~ " by " ~ spotting.owner.display_name) %}
          <p class="row-text">
            <span class="serif">{{ row.type_name }}</span>
            <span class="caption truncated">{{ spotting.owner.display_name }} · {{ get_country_name(spotting.country) }}</span>
          </p>
          {{ ui.render_link_button(build_editor_url(spotting.id), "Use this photo", "check", "tinted") }}
        {% endcall %}
      {% endfor %}
    </ul>
  {% else %}
    <div class="card">{{ ui.render_empty_state("images", "No spottings to choose from", "Try another type, or go back and upload a photo.") }}</div>
  {% endif %}
  {{ ui.render_pagination(page) }}
{% endblock %}
