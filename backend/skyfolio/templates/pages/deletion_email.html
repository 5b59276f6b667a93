{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_csrf_field, render_email_link, render_field %}
{% block title %}Delete your account{% endblock %}
{% block lede %}We’ll e-mail you a code first, to check that it’s you.{% endblock %}
{% block content %}
<form method="post" action="{{ url_for('.send_deletion_code') }}">
  {{ render_csrf_field(form) }}
  {{ render_field(form.email, autocomplete="email") }}
  <button class="button">Send me a code</button>
</form>

<h2>What happens</h2>
<ul>
  <li>You’re signed out everywhere, and your spottings and photos are hidden at once.</li>
  <li>Your profile, collection, stars and photos are erased within 30 days. This can’t be undone.</li>
  <li>Your member number is freed. Your subscription to the society doesn’t change.</li>
</ul>
<p>
  To keep a copy, first choose <strong>Export my data</strong> in the app’s Profile and download the
  file. The <a href="/privacy">privacy page</a> lists the little that remains.
</p>

<h2>Signed in with Apple or Google?</h2>
<p>
  Use the address shown at the bottom of Profile in the app. If there isn’t one, choose
  <strong>Request data deletion</strong> there, or write to {{ render_email_link(support_email) }}.
</p>
{% endblock %}
