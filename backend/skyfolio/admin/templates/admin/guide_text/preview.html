{% import "admin/macros/ui.html" as ui %}
{% from "admin/macros/icons.html" import render_icon %}
<div>
  <h2 class="phone-title serif">{{ formation_type.name }}</h2>
  <p class="everyday-names">{{ formation_type.everyday_names | join(" · ") }}</p>
</div>
<p>
  {{ ui.render_badge(formation_type.rarity | capitalize, formation_type.rarity) }}
  {{ ui.render_badge("Cloud" if formation_type.kind == "cloud" else "Optical effect") }}
</p>
<p>{{ form.summary.data }}</p>
<h2>Key features</h2>
<ul class="key-features">
  {% for key_feature in form.get_key_features() %}
    <li>{{ render_icon("circle-check") }}{{ key_feature }}</li>
  {% endfor %}
</ul>
<div class="markdown">{{ render_markdown(form.body_text.data) }}</div>
