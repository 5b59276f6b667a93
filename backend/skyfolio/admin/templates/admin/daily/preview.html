{% from "admin/macros/icons.html" import render_icon %}
{% set day = publish_date or today %}
<div>
  <h2 class="phone-title">Daily</h2>
  <p class="caption">{{ day.strftime("%A") }} {{ day.day }} {{ day.strftime("%B") }}</p>
</div>
<div class="photo">
  {{ render_icon("image") }}
  <img id="photo-preview" alt="The feature’s photo" {% if photo_key %}src="{{ create_image_url(photo_key) }}"{% endif %} />
  <span class="badge overlay">{{ render_icon("camera") }}<span id="photographer-preview">{{ form.photographer_name.data }}</span></span>
</div>
<div class="stack" id="rendered-preview">{% include "admin/daily/preview_text.html" %}</div>
<div class="card flush artwork">
  <img id="artwork-preview" alt="The artwork" {% if form.keeps_artwork %}src="{{ create_image_url(feature.art_image_key) }}"{% endif %} />
  <div>
    <p class="artwork-heading">Clouds in art</p>
    <p class="serif" id="art-title-preview">{{ form.art_title.data }}</p>
    <p class="caption" id="art-artist-preview">{{ form.art_artist.data }}</p>
  </div>
</div>
