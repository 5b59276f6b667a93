{% extends "admin/layout.html" %}
{% from "admin/macros/preview.html" import render_phone %}
{% block back %}{{ ui.render_back_link(url_for(".list_types"), "Guide text") }}{% endblock %}
{% block title_class %}serif{% endblock %}
{% block title %}{{ formation_type.name }}{% endblock %}
{% block lede %}
  {{ "Last edited " ~ format_time(formation_type.curator_edited_at) if formation_type.curator_edited_at else "This is the text that came with the app" }}.
{% endblock %}
{% block actions %}
  {{ ui.render_link_button(url_for("admin.reference_photos.show_gallery", type_id=formation_type.id), "Choose photos", "images") }}
{% endblock %}
{% block content %}
  {{ forms.render_error_summary(form) }}
  {% if conflicting_values %}
    {{ ui.render_banner("danger", "Not saved: someone else changed this entry while you were editing. Their text is shown below yours. Copy what you want to keep, then save again.") }}
  {% endif %}
  <div class="columns with-preview">
    <form class="stack" method="post" data-preview-url="{{ url_for('.render_preview', type_id=formation_type.id) }}"
      data-unsaved="{{ 'true' if form.is_submitted() else 'false' }}">
      {{ forms.render_csrf_token() }}
      {{ form.version(value=form.version.data) }}
      <div class="card stack">
        {% for field, row_count in [(form.summary, 2), (form.key_features, 5), (form.body_text, 18)] %}
          {{ forms.render_field(field, rows=row_count) }}
          {% if conflicting_values and conflicting_values[field.name] != field.data %}
            <div class="conflict">
              <strong>Their version</strong>
              <p class="user-text">{{ conflicting_values[field.name] }}</p>
            </div>
          {% endif %}
        {% endfor %}
      </div>
      <div class="actions save-bar">
        <button class="button primary">{{ render_icon("check") }}{{ "Replace their version" if conflicting_values else "Save changes" }}</button>
      </div>
    </form>
    {% call render_phone() %}
      <div class="stack" id="rendered-preview">{% include "admin/guide_text/preview.html" %}</div>
    {% endcall %}
  </div>
{% endblock %}
