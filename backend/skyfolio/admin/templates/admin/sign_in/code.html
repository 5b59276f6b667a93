{% extends "admin/standalone.html" %}
{% block title %}Check your e-mail{% endblock %}
{% block lede %}
  If <strong>{{ email }}</strong> belongs to a curator, a code is on its way. It works for {{ lifetime_minutes }} minutes.
{% endblock %}
{% block content %}
  <form class="stack" method="post" novalidate>
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.code, class="code", inputmode="numeric", autocomplete="one-time-code", autofocus=true) }}
    <button class="button primary">Sign in</button>
    {{ ui.render_link_button(url_for(".request_code"), "Ask for a new code", variant="quiet") }}
  </form>
{% endblock %}
