{% extends "admin/base.html" %}
{% block body %}
  <a class="button primary skip-link" href="#main">Skip to content</a>
  <div class="shell">
    <header class="sidebar">
      {% include "admin/brand.html" %}
      <nav aria-label="Console">
        {% set report_count = count_reported_spottings() %}
        {% for endpoint, label, icon in [
          ("overview.show_overview", "Overview", "layout-dashboard"),
          ("schedule.show_calendar", "Daily features", "sunrise"),
          ("reference_photos.list_types", "Reference photos", "images"),
          ("guide_text.list_types", "Guide text", "book-open"),
          ("members.list_members", "Members", "badge-check"),
          ("moderation.list_open_reports", "Reports", "flag"),
          ("curators.manage_curators", "Curators", "users"),
          ("activity.list_entries", "Activity", "scroll-text"),
        ] %}
          {% set url = url_for("admin." ~ endpoint) %}
          {% set is_current = request.path == url or request.path.startswith(url ~ "/") %}
          <a class="nav-item" href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>
            {{ render_icon(icon) }}<span>{{ label }}</span>
            {{ ui.render_badge(ui.format_report_count(report_count), "danger") if label == "Reports" and report_count }}
          </a>
        {% endfor %}
      </nav>
      <form class="account" method="post" action="{{ url_for('admin.sign_in.sign_out') }}">
        {{ forms.render_csrf_token() }}
        <p class="caption truncated">{{ g.curator.email }}</p>
        <button class="nav-item">{{ render_icon("log-out") }}<span>Sign out</span></button>
      </form>
    </header>
    <main id="main" tabindex="-1">
      <div class="page-header">
        <div>
          {% block back %}{% endblock %}
          <h1 class="{% block title_class %}{% endblock %}">{% block title %}{% endblock %}</h1>
          <p class="muted">{% block lede %}{% endblock %}</p>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {% include "admin/flashes.html" %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
