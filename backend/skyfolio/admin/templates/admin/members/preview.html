{% extends "admin/layout.html" %}
{% set TEXT_BY_TAB = {
  "added": ("plus", "success", "To add"),
  "updated": ("calendar-days", "accent", "New expiry date"),
  "removed": ("x", "danger", "To remove"),
  "rejected": ("triangle-alert", "warning", "Bad rows"),
} %}
{% macro format_expiry(expiry) %}{{ format_date(expiry) if expiry else "No expiry" }}{% endmacro %}
{% block title %}Check before you import{% endblock %}
{% block lede %}
  {{ file_name }} has {{ format_count(member_list.expiry_by_number | length, "usable number") }} under “{{ member_list.number_heading }}”
  {%- if member_list.expiry_heading %}, with dates under “{{ member_list.expiry_heading }}”{% endif %}.
{% endblock %}
{% block actions %}
  {{ forms.render_action(url_for(".cancel_import"), "Cancel") }}
  {% if not changes.is_empty %}
    {{ forms.render_action(url_for(".apply_import"), "Apply changes", "check", "primary", name="checksum", value=changes.checksum) }}
  {% endif %}
{% endblock %}
{% block content %}
  {% if changes.is_empty %}
    {{ ui.render_banner("success", "The list already matches this file, so there is nothing to apply.") }}
  {% elif not member_list.expiry_heading %}
    {{ ui.render_banner("warning", "No column is headed “Expiry date”, so none of these numbers will expire.") }}
  {% endif %}
  {% if linked_numbers %}
    {{ ui.render_banner("warning", format_count(linked_numbers | length, "account") ~ " will lose the daily feature, because the file doesn’t have their number.") }}
  {% endif %}
  <nav class="stats" aria-label="Kinds of change">
    {% for name, rows in rows_by_tab.items() %}
      {% set icon, tone, label = TEXT_BY_TAB[name] %}
      {{ ui.render_stat(icon, tone if rows else "", "{:,}".format(rows | length), label, url_for(".show_preview", tab=name), is_current=name == tab) }}
    {% endfor %}
  </nav>
  <section class="card flush">
    <div class="card-header"><h2>{{ TEXT_BY_TAB[tab][2] }}</h2></div>
    {% if not page.rows %}
      {{ ui.render_empty_state("circle-check", "None", "This file has no rows of this kind.") }}
    {% elif tab == "rejected" %}
      <table>
        <thead><tr><th>Row</th><th>Problem</th><th>What happens</th></tr></thead>
        <tbody>
          {% for row in page.rows %}
            <tr>
              <th scope="row">{{ row.row_number }}</th>
              <td>{{ row.problem }}</td>
              <td class="muted">{{ "Number " ~ row.number ~ " is not added, changed or removed." if row.number else "The row is skipped." }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      <table>
        <thead><tr><th>Number</th><th>Now</th><th>After the import</th></tr></thead>
        <tbody>
          {% for change in page.rows %}
            <tr>
              <th scope="row">{{ change.number }} {{ ui.render_badge("Linked to an account", "warning") if change.number in linked_numbers }}</th>
              <td class="muted">{{ "Not on the list" if tab == "added" else format_expiry(change.old_expiry) }}</td>
              <td>{{ "Not on the list" if tab == "removed" else format_expiry(change.new_expiry) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% endif %}
  </section>
  {{ ui.render_pagination(page) }}
{% endblock %}
