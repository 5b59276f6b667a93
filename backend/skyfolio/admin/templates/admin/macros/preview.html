{% from "admin/macros/icons.html" import render_icon %}

{% macro render_phone() %}
  <div class="phone-preview">
    <p class="caption">{{ render_icon("smartphone") }}How it reads on a phone</p>
    <p class="field-error" id="preview-error" role="status" hidden>The preview couldn’t be updated. Check your connection before you save.</p>
    <section class="phone" aria-label="Phone preview" tabindex="0">{{ caller() }}</section>
  </div>
{% endmacro %}
