{% extends "pages/base.html" %}
{% block title %}Your account is closed{% endblock %}
{% block lede %}The account of <strong>{{ email }}</strong> is signed out everywhere, and its spottings and photos are hidden.{% endblock %}
{% block content %}
<p class="banner success">Your data will be erased within 30 days. There’s nothing more to do here.</p>
<p>Uninstall the app to remove any pending uploads from your phone. Thank you for looking up with us.</p>
{% endblock %}
