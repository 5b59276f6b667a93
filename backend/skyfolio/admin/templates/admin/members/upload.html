{% extends "admin/layout.html" %}
{% block back %}{{ ui.render_back_link(url_for("admin.members.list_members"), "Members") }}{% endblock %}
{% block title %}Import the member list{% endblock %}
{% block lede %}The file replaces the whole list. You see a preview before anything changes.{% endblock %}
{% block content %}
  <div class="columns with-aside">
    <form class="card stack" method="post" enctype="multipart/form-data">
      {{ forms.render_csrf_token() }}
      {{ forms.render_field(form.file, required=true) }}
      <fieldset>
        <legend>{{ form.date_order.label.text }}</legend>
        {% for option in form.date_order %}<label class="choice">{{ option() }}{{ option.label.text }}</label>{% endfor %}
        {{ forms.render_field_error(form.date_order) }}
      </fieldset>
      <div class="actions"><button class="button primary">Preview changes{{ render_icon("arrow-right") }}</button></div>
    </form>
    <section class="card stack">
      <h2>What the file needs</h2>
      <div class="card flush">
        <table class="compact">
          <thead><tr><th>Member number</th><th>Expiry date</th></tr></thead>
          <tbody>
            <tr><td>004217</td><td>31/12/2030</td></tr>
            <tr><td>004218</td><td>30 Jun 2031</td></tr>
            <tr><td>004219</td><td></td></tr>
          </tbody>
        </table>
      </div>
      <p class="muted">A heading above the numbers. The dates are optional: a number without one doesn’t expire.</p>
      <p class="muted">Other columns, such as names, are ignored and not stored.</p>
    </section>
  </div>
{% endblock %}
