{% extends "pages/base.html" %}
{% block title %}{{ "Too many tries" if is_rate_limited else "That didn’t work" }}{% endblock %}
{% block lede %}
{% if is_rate_limited %}Please wait a while, then try again.{% else %}Skyfolio is having trouble right now. Please try again shortly.{% endif %}
Nothing was deleted.
{% endblock %}
{% block content %}
<a class="button" href="/delete-account">Start again</a>
{% endblock %}
