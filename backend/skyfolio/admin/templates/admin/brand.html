<div class="brand">
  <img src="{{ url_for('static', filename='icon.svg') }}" alt="" />
  <span><span class="serif">Skyfolio</span> <span class="caption">Curator console</span></span>
</div>
