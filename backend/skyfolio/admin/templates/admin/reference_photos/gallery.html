{% extends "admin/layout.html" %}
{% block back %}{{ ui.render_back_link(url_for(".list_types"), "Reference photos") }}{% endblock %}
{% block title_class %}serif{% endblock %}
{% block title %}{{ formation_type.name }}{% endblock %}
{% block lede %}{{ formation_type.key_features | join(" · ") }}{% endblock %}
{% block content %}
  {% set location = {"type_id": formation_type.id, "cursor": request.args.get("cursor")} %}
  <section class="stack" aria-labelledby="approved-heading">
    <div>
      <h2 id="approved-heading">In the guide</h2>
      <p class="muted">{{ photos | length }} of at most {{ max_photo_count }}. Judges compare spottings with the first one.</p>
    </div>
    {% if photos %}
      <ol class="photo-grid">
        {% for photo in photos %}
          {% set is_first, is_last = loop.first, loop.last %}
          {% call ui.render_photo_card(photo.thumb_key, photo.image_key, "Photo by " ~ photo.contributor_name, loop.index) %}
            <p class="row-text">
              <strong class="truncated">{{ photo.contributor_name }}</strong>
              <span class="caption truncated">{{ get_country_name(photo.country) }}</span>
            </p>
            <div class="actions">
              {{ forms.render_move_action(url_for(".move_photo", photo_id=photo.id, direction="earlier", **location), "arrow-left", "Move earlier", is_first) }}
              {{ forms.render_move_action(url_for(".move_photo", photo_id=photo.id, direction="later", **location), "arrow-right", "Move later", is_last) }}
              {{ forms.render_confirmed_action(
                url_for(".remove_photo", photo_id=photo.id, **location), "Remove", "x", "Remove this photo from the guide?",
                "The spotting stays in its owner’s collection, and you can approve it again.", "") }}
            </div>
          {% endcall %}
        {% endfor %}
      </ol>
    {% else %}
      <div class="card">{{ ui.render_empty_state("image", "No photos yet", "The app shows this type’s illustration until you approve one.") }}</div>
    {% endif %}
  </section>
  <section class="stack" aria-labelledby="candidates-heading">
    <div>
      <h2 id="candidates-heading">Candidates</h2>
      <p class="muted">Confirmed spottings whose owners let curators use them, newest first.</p>
    </div>
    {% if page.rows %}
      <ul class="photo-grid">
        {% for row in page.rows %}
          {% set spotting = row.Spotting %}
          {% call ui.render_photo_card(spotting.thumb_key, spotting.image_key, "Photo by " ~ spotting.owner.display_name, spotting.agree_count ~ " of " ~ spotting.vote_count ~ " agreed") %}
            <p class="row-text">
              <strong class="truncated">{{ spotting.owner.display_name }}</strong>
              <span class="caption truncated">{{ get_country_name(spotting.country) }} · {{ format_date(spotting.created_at) }}</span>
            </p>
            {{ forms.render_action(url_for(".approve_photo", spotting_id=spotting.id, **location), "Approve", "check", "tinted") }}
          {% endcall %}
        {% endfor %}
      </ul>
    {% else %}
      <div class="card">{{ ui.render_empty_state("camera", "No candidates", "They appear here as the community confirms new spottings.") }}</div>
    {% endif %}
    {{ ui.render_pagination(page) }}
  </section>
{% endblock %}
