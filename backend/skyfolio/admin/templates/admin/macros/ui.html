{% from "admin/macros/icons.html" import render_icon %}

{% set ICON_BY_TONE = {"success": "circle-check", "warning": "triangle-alert", "danger": "circle-alert", "accent": "info"} %}

{% macro render_banner(tone, message) %}
  <div class="banner {{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ render_icon(ICON_BY_TONE[tone]) }}
    <p>{{ message }}</p>
  </div>
{% endmacro %}

{% macro render_badge(label, tone="", icon=none) -%}
  <span class="badge {{ tone }}">{{ render_icon(icon) if icon }}{{ label }}</span>
{%- endmacro %}

{% macro render_link_button(url, label, icon=none, variant="") %}
  <a class="button {{ variant }}" href="{{ url }}">{{ render_icon(icon) if icon }}{{ label }}</a>
{% endmacro %}

{% macro render_back_link(url, label) %}
  <a class="back-link" href="{{ url }}">{{ render_icon("chevron-left") }}{{ label }}</a>
{% endmacro %}

{% macro render_empty_state(icon, title, message) %}
  <div class="empty-state">
    <span class="symbol accent">{{ render_icon(icon) }}</span>
    <p class="empty-title">{{ title }}</p>
    <p class="muted">{{ message }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro render_thumbnail(key) -%}
  {% if key -%}
    <img class="thumbnail" src="{{ create_image_url(key) }}" alt="" loading="lazy" />
  {%- else -%}
    <span class="thumbnail">{{ render_icon("image") }}</span>
  {%- endif %}
{%- endmacro %}

{# The caller supplies the credit and the actions. #}
{% macro render_photo_card(thumb_key, image_key, description, overlay=none) %}
  <li class="card photo-card">
    <a class="photo" href="{{ create_image_url(image_key) }}" target="_blank">
      <img src="{{ create_image_url(thumb_key) }}" alt="{{ description }}. Open at full size" loading="lazy" />
      {{ render_badge(overlay, "overlay") if overlay }}
    </a>
    {{ caller() }}
  </li>
{% endmacro %}

{% macro render_stat(icon, tone, value, label, url=none, is_current=false) %}
  {% set tag = "a" if url else "div" %}
  <{{ tag }} class="card stat" {{ {"href": url, "aria-current": "page" if is_current else none} | xmlattr }}>
    <span class="symbol {{ tone }}">{{ render_icon(icon) }}</span>
    <span><strong>{{ value }}</strong> <span class="muted">{{ label }}</span></span>
  </{{ tag }}>
{% endmacro %}

{# Each tab is (url, label, is_current). #}
{% macro render_tabs(label, tabs) %}
  <nav class="tabs" aria-label="{{ label }}">
    {% for url, tab_label, is_current in tabs %}
      <a href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>{{ tab_label }}</a>
    {% endfor %}
  </nav>
{% endmacro %}

{% macro render_pagination(page) %}
  {% if page.previous_url or page.next_url %}
    <nav class="pagination" aria-label="Pages">
      {{ render_link_button(page.previous_url, page.previous_label, "chevron-left") if page.previous_url }}
      {% if page.next_url %}
        <a class="button" href="{{ page.next_url }}">Next{{ render_icon("chevron-right") }}</a>
      {% endif %}
    </nav>
  {% endif %}
{% endmacro %}

{% macro render_search(label, placeholder) %}
  <form class="search" role="search">
    {{ render_icon("search") }}
    <input type="search" name="q" value="{{ request.args.q }}" aria-label="{{ label }}" placeholder="{{ placeholder }}" />
    <button class="button">Search</button>
  </form>
{% endmacro %}

{# Takes the result of `count_reported_spottings`, which stops at 100. #}
{% macro format_report_count(count) %}{{ "99+" if count > 99 else count }}{% endmacro %}
