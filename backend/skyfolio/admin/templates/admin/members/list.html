{% extends "admin/layout.html" %}
{% block title %}Members{% endblock %}
{% block lede %}The society’s list. A current number unlocks the daily feature for one account.{% endblock %}
{% block actions %}
  {{ ui.render_link_button(url_for("admin.member_import.upload_file"), "Import list", "upload", "primary") }}
{% endblock %}
{% block content %}
  {% if counts.total_count %}
    <div class="stats">
      {{ ui.render_stat("badge-check", "accent", "{:,}".format(counts.total_count), "On the list") }}
      {{ ui.render_stat("smartphone", "success", "{:,}".format(counts.linked_count), "Linked to an account") }}
      {{ ui.render_stat("hourglass", "warning", "{:,}".format(counts.expired_count), "Expired") }}
    </div>
    {{ ui.render_search("Search members", "Number, name or e-mail address") }}
  {% endif %}
  <div class="card flush">
    {% if page.rows %}
      <table>
        <thead>
          <tr><th>Number</th><th>Status</th><th>Expiry date</th><th>Account</th><td></td></tr>
        </thead>
        <tbody>
          {% for member, profile in page.rows %}
            <tr>
              <th scope="row">{{ member.number }}</th>
              <td>{{ ui.render_badge("Current", "success", "check") if member.is_current else ui.render_badge("Expired", "warning", "hourglass") }}</td>
              <td>{{ format_date(member.expires_on) if member.expires_on else "No expiry" }}</td>
              {% if profile %}
                <td><span class="row-text">{{ profile.display_name }} <span class="caption">{{ profile.email or "" }}</span></span></td>
                <td class="cell-action">
                  {{ forms.render_confirmed_action(
                    url_for(".unlink_number", profile_id=profile.id, number=member.number), "Unlink", "unlink",
                    "Unlink number " ~ member.number ~ "?",
                    profile.display_name ~ " loses the daily feature, and any account can then verify this number.", "") }}
                </td>
              {% else %}
                <td class="muted" colspan="2">Not linked</td>
              {% endif %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% elif counts.total_count %}
      {{ ui.render_empty_state("search-x", "No member matches", "Search for the start of a number, or a linked account’s name or address.") }}
    {% else %}
      {{ ui.render_empty_state("file-spreadsheet", "No members yet", "Import the society’s list so that members can verify their numbers.") }}
    {% endif %}
  </div>
  {{ ui.render_pagination(page) }}
{% endblock %}
