{% import "admin/macros/ui.html" as ui %}
{% import "admin/macros/forms.html" as forms %}
{% from "admin/macros/icons.html" import render_icon %}
<section class="card stack">
  <div class="card-header">
    <h2>Publication</h2>
    {% if feature.publish_date %}
      {{ ui.render_badge(("Published " if feature.publish_date <= today else "Scheduled for ") ~ format_date(feature.publish_date), "success", "calendar-check") }}
    {% elif feature.queue_position is not none %}
      {{ ui.render_badge("In the queue", "accent", "list-ordered") }}
    {% else %}
      {{ ui.render_badge("Draft", "warning", "file-pen") }}
    {% endif %}
  </div>
  <form class="inline-form" method="post" action="{{ url_for('.schedule_feature', feature_id=feature.id) }}">
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(schedule_form.publish_date) }}
    <button class="button">{{ render_icon("calendar-days") }}{{ "Move" if feature.publish_date else "Schedule" }}</button>
  </form>
  <div class="actions">
    {% if feature.queue_position is none %}
      {{ forms.render_action(url_for(".queue_feature", feature_id=feature.id), "Move to the queue" if feature.publish_date else "Add to the queue", "list-ordered") }}
    {% endif %}
    {% if feature.publish_date or feature.queue_position is not none %}
      {{ forms.render_action(url_for(".unpublish_feature", feature_id=feature.id), "Unpublish", "eye-off") }}
    {% endif %}
  </div>
</section>
