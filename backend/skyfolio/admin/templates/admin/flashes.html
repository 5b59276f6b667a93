{% from "admin/macros/ui.html" import render_banner %}
{% for tone, message in get_flashed_messages(with_categories=true) %}
  {{ render_banner(tone, message) }}
{% endfor %}
