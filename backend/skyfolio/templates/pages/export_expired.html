{% extends "pages/base.html" %}
{% block title %}This link has expired{% endblock %}
{% block lede %}An export link works for {{ lifetime_days }} days, or until its account is deleted.{% endblock %}
{% block content %}
<p>For a new one, open Profile in the app and choose <strong>Export my data</strong>.</p>
{% endblock %}
