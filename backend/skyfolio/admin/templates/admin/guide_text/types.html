{% extends "admin/layout.html" %}
{% block title %}Guide text{% endblock %}
{% block lede %}Edits reach the app at its next refresh.{% endblock %}
{% block actions %}{{ ui.render_search("Search types", "Name of a type") }}{% endblock %}
{% block content %}
  <div class="card flush">
    {% if rows %}
      <ul class="rows">
        {% for formation_type, _ in rows %}
          <li>
            <a class="row" href="{{ url_for('.show_editor', type_id=formation_type.id) }}">
              <span class="row-text">
                <span class="serif">{{ formation_type.name }}</span>
                <span class="caption truncated">{{ formation_type.summary }}</span>
              </span>
              {{ ui.render_badge("Edited " ~ format_date(formation_type.curator_edited_at), "accent", "pencil") if formation_type.curator_edited_at }}
              {{ ui.render_badge(formation_type.rarity | capitalize, formation_type.rarity) }}
              {{ render_icon("chevron-right") }}
            </a>
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.render_empty_state("search-x", "No type matches", "Check the spelling, or search for part of the name.") }}
    {% endif %}
  </div>
{% endblock %}
