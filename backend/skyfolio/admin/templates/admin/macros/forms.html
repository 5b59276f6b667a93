{% from "admin/macros/icons.html" import render_icon %}
{% from "admin/macros/ui.html" import render_banner %}

{% macro render_csrf_token() -%}
  <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}" />
{%- endmacro %}

{% macro render_field_error(field) %}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-error">{{ render_icon("circle-alert") }}{{ field.errors[0] }}</p>
  {% endif %}
{% endmacro %}

{# Keyword arguments become attributes of the control. #}
{% macro render_field(field) %}
  {% set description_ids = [field.errors and field.id ~ "-error", field.description and field.id ~ "-hint"] | select | join(" ") %}
  <div class="field">
    {{ field.label }}
    {{ field(aria_invalid="true" if field.errors else false, aria_describedby=description_ids or false, **kwargs) }}
    {{ render_field_error(field) }}
    {% if field.description %}<p class="caption" id="{{ field.id }}-hint">{{ field.description }}</p>{% endif %}
  </div>
{% endmacro %}

{% macro render_error_summary(form, extra_message="") %}
  {% if form.errors %}
    {{ render_banner("danger", "Nothing was saved. Check the marked fields. " ~ extra_message) }}
  {% endif %}
{% endmacro %}

{# Without `label`, the button shows only its icon. Keyword arguments become its attributes. #}
{% macro render_action(url, label=none, icon=none, variant="") %}
  <form method="post" action="{{ url }}">
    {{ render_csrf_token() }}
    <button class="button {{ variant }} {{ 'icon-only' if not label }}" {{ kwargs | xmlattr }}>
      {{- render_icon(icon) if icon }}{{ label or "" -}}
    </button>
  </form>
{% endmacro %}

{% macro render_move_action(url, icon, label, is_disabled) %}
  {{ render_action(url, icon=icon, **{"aria-label": label, "title": label, "disabled": "" if is_disabled else none}) }}
{% endmacro %}

{# A button that opens a dialog. Only the dialog's own button submits. #}
{% macro render_confirmed_action(url, label, icon, question, consequence, variant="danger") %}
  <div>
    <button class="button {{ variant }}" type="button" aria-haspopup="dialog" data-opens-dialog>
      {{- render_icon(icon) }}{{ label -}}
    </button>
    <dialog aria-label="{{ question }}">
      <h2>{{ question }}</h2>
      <p class="muted">{{ consequence }}</p>
      <div class="actions">
        <form method="dialog"><button class="button" autofocus>Cancel</button></form>
        {{ render_action(url, label, variant="danger solid") }}
      </div>
    </dialog>
  </div>
{% endmacro %}
