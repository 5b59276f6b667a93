{% extends "mail/base.html" %}
{% block content %}
<h1 style="margin: 0 0 8px; font-size: 20px">Your code</h1>
<p style="margin: 0">Enter this code to {{ action }}.</p>
<p style="margin: 24px 0; padding: 16px; border-radius: 12px; background: #eff6ff; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #475569; font-size: 14px">
  It works once and expires in {{ lifetime_minutes }} minutes. If you didn’t ask for it, you can ignore this e-mail.
</p>
{% endblock %}
