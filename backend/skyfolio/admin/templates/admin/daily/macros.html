{% from "admin/macros/icons.html" import render_icon %}
{% from "admin/macros/ui.html" import render_thumbnail %}

{% macro render_day(day, feature, label, is_today=false, has_passed=false) %}
  <li class="day {{ 'today' if is_today }}">
    {% set label = "Today" if is_today else label %}
    {% if feature %}
      <a href="{{ url_for('admin.editor.edit_feature', feature_id=feature.id) }}" title="{{ format_date(day) }}">
        <img src="{{ create_image_url(feature.thumb_key) }}" alt="" loading="lazy" />
        <span class="day-label">{{ label }}</span>
        <span class="day-credit truncated">{{ feature.photographer_name }}</span>
      </a>
    {% elif has_passed %}
      <span class="day-label">{{ label }}</span>
    {% else %}
      <a class="vacant" href="{{ url_for('admin.editor.create_feature', date=day) }}" title="{{ format_date(day) }}">
        <span class="day-label">{{ label }}</span>
        <span class="day-action">{{ render_icon("plus") }}Add</span>
      </a>
    {% endif %}
  </li>
{% endmacro %}

{% macro render_feature_link(feature) %}
  {{ render_thumbnail(feature.thumb_key) }}
  <span class="row-text">
    <a class="row-link truncated" href="{{ url_for('admin.editor.edit_feature', feature_id=feature.id) }}">
      {{- render_markdown(feature.caption) | striptags | truncate(140) or "Feature" -}}
    </a>
    <span class="caption truncated">Photograph by {{ feature.photographer_name }} · Quotation from {{ feature.quote_source }}</span>
  </span>
{% endmacro %}
