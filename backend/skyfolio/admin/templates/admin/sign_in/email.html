{% extends "admin/standalone.html" %}
{% block title %}Sign in{% endblock %}
{% block lede %}We’ll e-mail you a code. Curators only.{% endblock %}
{% block content %}
  <form class="stack" method="post" novalidate>
    {{ forms.render_csrf_token() }}
    {{ forms.render_field(form.email, autocomplete="email", autofocus=true) }}
    <button class="button primary">Send me a code</button>
  </form>
{% endblock %}
