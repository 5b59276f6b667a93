{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_csrf_field, render_field %}
{% block title %}Check your e-mail{% endblock %}
{% block lede %}We sent a code to <strong>{{ form.email.data }}</strong>. It works for {{ code_lifetime_minutes }} minutes.{% endblock %}
{% block content %}
<form method="post" action="{{ url_for('.confirm_deletion') }}">
  {{ render_csrf_field(form) }}
  {{ form.email(type="hidden") }}
  {{ render_field(form.code, class="code", inputmode="numeric", autocomplete="one-time-code") }}
  <p class="banner warning">This deletes your profile, spottings, photos and stars. It can’t be undone.</p>
  <button class="button danger">Delete my account</button>
  <button class="button secondary" formaction="{{ url_for('.send_deletion_code') }}" formnovalidate>Send a new code</button>
</form>
{% endblock %}
