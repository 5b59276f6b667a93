{% extends "admin/base.html" %}
{% block body %}
  <main class="standalone">
    <div class="card stack">
      {% include "admin/brand.html" %}
      <div>
        <h1>{% block title %}{% endblock %}</h1>
        <p class="muted">{% block lede %}{% endblock %}</p>
      </div>
      {% include "admin/flashes.html" %}
      {% block content %}{% endblock %}
    </div>
  </main>
{% endblock %}
