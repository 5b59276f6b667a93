{% extends "pages/base.html" %}
{% block title %}This sign-in has expired{% endblock %}
{% block lede %}It took too long, or it was already finished.{% endblock %}
{% block content %}
<p>Close this page and sign in again from the app.</p>
{% endblock %}
