{% extends "admin/layout.html" %}
{% set TEXT_BY_ACTION = {
  "create_feature": ("plus", "Created a daily feature"),
  "edit_feature": ("pencil", "Edited a daily feature"),
  "schedule_feature": ("calendar-check", "Scheduled a daily feature"),
  "queue_feature": ("list-ordered", "Queued a daily feature"),
  "reorder_queue": ("list-ordered", "Reordered the queue"),
  "unpublish_feature": ("eye-off", "Unpublished a daily feature"),
  "delete_feature": ("trash", "Deleted a daily feature"),
  "approve_reference_photo": ("images", "Approved a reference photo"),
  "reorder_reference_photos": ("images", "Reordered reference photos"),
  "remove_reference_photo": ("trash", "Removed a reference photo"),
  "edit_guide_text": ("book-open", "Edited guide text"),
  "import_members": ("file-spreadsheet", "Imported the member list"),
  "unlink_member": ("unlink", "Unlinked a member number"),
  "dismiss_reports": ("shield-check", "Dismissed reports"),
  "remove_spotting": ("trash", "Removed a spotting"),
  "ban_profile": ("ban", "Banned a spotter"),
  "unban_profile": ("undo-2", "Lifted a ban"),
  "add_curator": ("user-plus", "Added a curator"),
  "remove_curator": ("users", "Removed a curator"),
} %}
{% block title %}Activity{% endblock %}
{% block lede %}Every change made in this console, newest first.{% endblock %}
{% block content %}
  <div class="card flush">
    {% if page.rows %}
      <ul class="rows">
        {% for row in page.rows %}
          {% set entry = row.AuditLogEntry %}
          {% set icon, text = TEXT_BY_ACTION[entry.action] %}
          <li class="row">
            <span class="symbol">{{ render_icon(icon) }}</span>
            <span class="row-text">
              <span><strong>{{ text }}</strong>{% if entry.details.label %} · {{ entry.details.label }}{% endif %}</span>
              <span class="caption">{{ entry.curator_email }} · {{ format_time(entry.created_at) }}</span>
            </span>
            {% if entry.details.profile_id %}
              {{ ui.render_link_button(url_for("admin.moderation.show_profile", profile_id=entry.details.profile_id), "See the spotter", variant="quiet") }}
            {% endif %}
          </li>
        {% endfor %}
      </ul>
    {% else %}
      {{ ui.render_empty_state("scroll-text", "No changes yet", "Each change that a curator makes is recorded here.") }}
    {% endif %}
  </div>
  {{ ui.render_pagination(page) }}
{% endblock %}
