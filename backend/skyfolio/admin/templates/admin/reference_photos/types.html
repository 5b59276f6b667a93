{% extends "admin/layout.html" %}
{% block title %}Reference photos{% endblock %}
{% block lede %}Spotters’ photos in the guide. A type without one shows its illustration.{% endblock %}
{% block content %}
  {% set is_filtered = request.args.filter == "missing" %}
  <div class="toolbar">
    {{ ui.render_tabs("Types", [
      (url_for(".list_types"), "All types", not is_filtered),
      (url_for(".list_types", filter="missing"), "Without a photo", is_filtered),
    ]) }}
    {{ ui.render_search("Search types", "Name of a type") }}
  </div>
  {% if rows %}
    <ul class="type-grid">
      {% for formation_type, thumb_keys in rows %}
        <li>
          <a class="card row" href="{{ url_for('.show_gallery', type_id=formation_type.id) }}">
            {{ ui.render_thumbnail(thumb_keys and thumb_keys[0]) }}
            <span class="row-text">
              <span class="serif">{{ formation_type.name }}</span>
              <span class="caption">{{ format_count(thumb_keys | length, "photo") if thumb_keys else "No photo yet" }}</span>
            </span>
          </a>
        </li>
      {% endfor %}
    </ul>
  {% elif is_filtered %}
    <div class="card">{{ ui.render_empty_state("images", "The guide is fully pictured", "Every type has a reference photo.") }}</div>
  {% else %}
    <div class="card">{{ ui.render_empty_state("search-x", "No type matches", "Check the spelling, or search for part of the name.") }}</div>
  {% endif %}
{% endblock %}
