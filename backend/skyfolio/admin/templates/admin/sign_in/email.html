{% extends "admin/standalone.html" %}
{% block title %}Sign in{% endblock %}
{% block lede %}For the society’s curators. We’ll e-mail you a code.{% endblock %}
{% block content %}
  <form class="stack" method="post" novalidate>
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.email, autocomplete="email", autofocus=true) }}
    <button class="button primary">Send me a code</button>
  </form>
{% endblock %}
