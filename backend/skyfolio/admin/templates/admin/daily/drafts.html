{% extends "admin/daily/tabs.html" %}
{% from "admin/daily/macros.html" import render_feature_link %}
{% block tab %}
  <div class="card flush">
    {% if page.rows %}
      <ul class="rows">
        {% for (feature,) in page.rows %}
          <li class="row">
            {{ render_feature_link(feature) }}
            {{ forms.render_action(url_for("admin.editor.queue_feature", feature_id=feature.id), "Add to the queue", "list-ordered") }}
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.render_empty_state("file-pen", "No drafts", "Features that you save for later, or unpublish, wait here.") }}
    {% endif %}
  </div>
  {{ ui.render_pagination(page) }}
{% endblock %}
