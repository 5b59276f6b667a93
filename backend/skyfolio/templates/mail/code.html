{% extends "mail/base.html" %}
{% block title %}Your code{% endblock %}
{% block content %}
<p style="margin: 0">Enter this code to {{ action }}.</p>
<p class="code" style="margin: 24px 0; padding: 16px 0 16px 8px; border-radius: 12px; background: #e0eeff; font-size: 34px; font-weight: 700; line-height: 40px; letter-spacing: 8px; text-align: center">{{ code }}</p>
{% endblock %}
{% block note %}It works once and expires in {{ lifetime_minutes }} minutes. If you didn’t ask for it, you can ignore this e-mail.{% endblock %}
