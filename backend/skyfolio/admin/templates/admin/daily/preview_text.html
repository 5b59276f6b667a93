{% set text = form.get_text() %}
<div class="markdown">{{ render_markdown(text.caption or "Your caption appears here.") }}</div>
<div class="quotation">
  <p>“{{ text.quote_text or "And the quotation here" }}”</p>
  <span class="caption">{{ text.quote_source }}</span>
</div>
