{% macro render_email_link(address) -%}
<a href="mailto:{{ address }}">{{ address }}</a>
{%- endmacro %}

{% macro render_csrf_field(form) %}
{{ form.csrf_token }}
{% if form.csrf_token.errors %}
<p class="banner warning" role="alert">
  This page has expired, or cookies are turned off. Please try again.
</p>
{% endif %}
{% endmacro %}

{% macro render_field(field) %}
{{ field.label }}
{% if field.errors %}
{{ field(required=True, autofocus=True, aria_invalid="true", aria_describedby="field-error", **kwargs) }}
<p id="field-error" class="field-error" role="alert">{{ field.errors[0] }}</p>
{% else %}
{{ field(required=True, **kwargs) }}
{% endif %}
{% endmacro %}
