{% extends "mail/base.html" %}
{% block title %}Your data is ready{% endblock %}
{% block content %}
<p style="margin: 0">We’ve packed your profile, spottings, votes and photos into one ZIP file.</p>
<a class="button" href="{{ download_url }}" style="display: block; margin: 24px 0; padding: 14px; border-radius: 12px; background: #0062cc; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">Download my data</a>
{% endblock %}
{% block note %}The link works for {{ lifetime_days }} days. Anyone who has it can see where you took your photos, so don’t forward this e-mail.{% endblock %}
