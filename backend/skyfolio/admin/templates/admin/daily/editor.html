{% extends "admin/layout.html" %}
{% block back %}{{ ui.render_back_link(url_for("admin.schedule.show_calendar", month=feature.publish_date if feature else requested_date), "Daily features") }}{% endblock %}
{% block title %}{{ "Edit feature" if feature else "New feature" }}{% endblock %}
{% block lede %}A photo, its explanation, a quotation and, if you like, a painting.{% endblock %}
{% block actions %}
  {% if feature %}
    {{ forms.render_confirmed_action(
      url_for(".delete_feature", feature_id=feature.id), "Delete", "trash", "Delete this feature?",
      "Its text and uploaded images are deleted for good. To keep them, unpublish it instead.") }}
  {% endif %}
{% endblock %}
{% block content %}
  {% set photo_key = (spotting.display_key or spotting.image_key) if spotting else feature and feature.image_key %}
  {% set publish_date = feature.publish_date if feature else requested_date %}
  {{ forms.render_error_summary(form, "Your text is kept, but choose your files again." if form.photo.data or form.artwork.data else "") }}
  {% if is_withheld %}
    {{ ui.render_banner("warning", "Members can’t see this feature, because reports have hidden its photo. Decide on them under Reports.") }}
  {% endif %}
  <div class="columns with-preview">
    <div class="stack">
      {% if feature %}{% include "admin/daily/publication.html" %}{% endif %}
      <form class="stack" method="post" enctype="multipart/form-data"
        action="{{ url_for('.edit_feature', feature_id=feature.id) if feature else url_for('.create_feature', date=requested_date) }}"
        data-preview-url="{{ url_for('.render_preview') }}" data-unsaved="{{ 'true' if form.errors or (feature and spotting) else 'false' }}">
        {{ forms.render_csrf_token() }}
        {{ form.spotting_id() }}
        <section class="card stack">
          <div class="card-header">
            <h2>Photo</h2>
            {{ ui.render_link_button(url_for(".choose_spotting", feature_id=feature.id if feature else none, date=requested_date), "Choose a member’s spotting", "images") }}
          </div>
          {% if spotting %}
            {{ ui.render_banner("accent", "Using " ~ spotting.owner.display_name ~ "’s spotting. If they withdraw their consent or delete it, this feature is deleted too.") }}
          {% elif feature %}
            <div class="actions">{{ ui.render_thumbnail(feature.thumb_key) }}<p class="muted">This photo stays unless you choose another.</p></div>
          {% endif %}
          {{ forms.render_field(form.photo, required=not photo_key, data_preview_image="photo-preview") }}
          {{ forms.render_field(form.photographer_name, data_preview_text="photographer-preview") }}
          {{ forms.render_field(form.caption, rows=6) }}
        </section>
        <section class="card stack">
          <h2>Words</h2>
          {{ forms.render_field(form.quote_text, rows=2) }}
          {{ forms.render_field(form.quote_source) }}
        </section>
        <section class="card stack">
          <div class="card-header"><h2>Clouds in art</h2>{{ ui.render_badge("Optional") }}</div>
          {% if feature and feature.art_image_key %}
            <div class="actions">{{ ui.render_thumbnail(feature.art_image_key) }}<p class="muted">This artwork stays unless you choose a new file.</p></div>
          {% endif %}
          {{ forms.render_field(form.artwork, data_preview_image="artwork-preview") }}
          <div class="field-row">
            {{ forms.render_field(form.art_title, data_preview_text="art-title-preview") }}
            {{ forms.render_field(form.art_artist, data_preview_text="art-artist-preview") }}
          </div>
          {% if feature and feature.art_image_key %}
            <label class="choice">{{ form.removes_artwork() }}{{ form.removes_artwork.label.text }}</label>
          {% endif %}
        </section>
        <div class="actions save-bar">
          {% if feature %}
            <button class="button primary">{{ render_icon("check") }}Save changes</button>
          {% else %}
            {# The first button answers the Enter key, so it is the one that publishes nothing. #}
            <button class="button" name="destination" value="draft">Save as draft</button>
            {% if requested_date %}
              <button class="button primary" name="destination" value="date">{{ render_icon("calendar-check") }}Schedule for {{ format_date(requested_date) }}</button>
            {% else %}
              <button class="button primary" name="destination" value="queue">{{ render_icon("list-ordered") }}Add to the queue</button>
            {% endif %}
          {% endif %}
        </div>
      </form>
    </div>
    {% from "admin/macros/preview.html" import render_phone %}
    {% call render_phone() %}{% include "admin/daily/preview.html" %}{% endcall %}
  </div>
{% endblock %}
