{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_email_link %}
{% block title %}Community rules{% endblock %}
{% block lede %}Skyfolio works because people share real skies and judge them honestly. Using it means agreeing to these rules.{% endblock %}
{% block content %}
<ol class="rules">
  <li>
    <h2>Post the sky</h2>
    <p>The subject is a cloud or an optical effect. Leave out recognisable people, and anything that gives away where someone lives.</p>
  </li>
  <li>
    <h2>Post your own photos</h2>
    <p>Share only what you photographed yourself. Cropping is fine. Generated, composited or borrowed pictures are not.</p>
  </li>
  <li>
    <h2>Keep it decent</h2>
    <p>We don’t tolerate abusive, hateful, sexual, violent or illegal content, in photos, notes or names. No adverts or spam either.</p>
  </li>
  <li>
    <h2>Judge what you see</h2>
    <p>Agree whenever the claimed type is visible, even if another name also fits. Skip when you’re not sure. A wrong guess is part of learning, and no reason for a report.</p>
  </li>
  <li>
    <h2>Play fair</h2>
    <p>One account each. Don’t trade votes, upload the same photo twice, or use someone else’s member number.</p>
  </li>
  <li>
    <h2>Stay safe</h2>
    <p>Never look straight at the sun, with your eyes or through a lens. Watch storms from shelter, and don’t take photos while driving.</p>
  </li>
</ol>

<h2>If someone breaks the rules</h2>
<p>
  Open the spotting in Community to report the photo or the spotter, or to block them. A report hides
  the spotting from you straight away. Reports from {{ reporter_count_to_hide }} people hide it from
  everyone until a curator has looked. Curators can remove spottings and close accounts.
</p>
<p>If you think we got it wrong, write to {{ render_email_link(support_email) }}.</p>

<h2>Your photos stay yours</h2>
<p>
  By uploading a photo you let us store it and show it to other spotters for judging. It appears in
  the guide or the daily feature only if you allow that in Profile.
</p>
{% endblock %}
