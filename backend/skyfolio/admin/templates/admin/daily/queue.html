{% extends "admin/daily/tabs.html" %}
{% from "admin/daily/macros.html" import render_feature_link %}
{% block tab %}
  <div class="card flush">
    {% if page.rows %}
      <ol class="rows">
        {% for (feature,) in page.rows %}
          {% set position = offset + loop.index %}
          <li class="row">
            <strong class="position">{{ position }}</strong>
            {{ render_feature_link(feature) }}
            {{ forms.render_move_action(url_for(".move_in_queue", feature_id=feature.id, direction="earlier", page=request.args.get("page")), "arrow-up", "Move earlier", position == 1) }}
            {{ forms.render_move_action(url_for(".move_in_queue", feature_id=feature.id, direction="later", page=request.args.get("page")), "arrow-down", "Move later", position == queued_count) }}
          </li>
        {% endfor %}
      </ol>
    {% else %}
      {% call ui.render_empty_state("list-ordered", "The queue is empty", "On a day with nothing scheduled, members will see “No feature today”.") %}
        {{ ui.render_link_button(url_for("admin.editor.create_feature"), "Write a feature", "plus") }}
      {% endcall %}
    {% endif %}
  </div>
  {{ ui.render_pagination(page) }}
{% endblock %}
