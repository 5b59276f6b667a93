{% extends "admin/layout.html" %}
{% block title %}Curators{% endblock %}
{% block lede %}Everyone here can do everything in this console.{% endblock %}
{% block content %}
  <div class="columns with-aside">
    <div class="stack">
      <ul class="card flush rows">
        {% for (curator,) in page.rows %}
          <li class="row">
            <span class="symbol avatar accent" aria-hidden="true">{{ curator.email[:2] | upper }}</span>
            <span class="row-text">
              <strong>{{ curator.email }}</strong>
              <span class="caption">Added {{ format_date(curator.created_at) }}</span>
            </span>
            {% if curator.id == g.curator.id %}
              {{ ui.render_badge("You", "accent") }}
            {% else %}
              {{ forms.render_confirmed_action(
                url_for(".remove_curator", curator_id=curator.id), "Remove", "trash",
                "Remove " ~ curator.email ~ "?",
                "They are signed out at once. Their past changes stay in the activity log.", "") }}
            {% endif %}
          </li>
        {% endfor %}
      </ul>
      {{ ui.render_pagination(page) }}
    </div>
    <form class="card stack" method="post" novalidate>
      <div>
        <h2>Add a curator</h2>
        <p class="muted">They sign in at this address with an e-mailed code. They need no app account.</p>
      </div>
      {{ forms.render_csrf_token() }}
      {{ forms.render_field(form.email, autocomplete="off") }}
      <button class="button primary">{{ render_icon("user-plus") }}Add curator</button>
    </form>
  </div>
{% endblock %}
