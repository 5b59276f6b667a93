{% extends "pages/base.html" %}
{% block title %}No account found{% endblock %}
{% block lede %}No Skyfolio account uses <strong>{{ email }}</strong>, so nothing was deleted.{% endblock %}
{% block content %}
<p>It may be deleted already, or use another address, such as one from Apple’s Hide My Email.</p>
<a class="button" href="/delete-account">Try another address</a>
{% endblock %}
