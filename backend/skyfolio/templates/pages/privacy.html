{% extends "pages/base.html" %}
{% from "pages/macros.html" import render_email_link %}
{% block title %}Privacy{% endblock %}
{% block lede %}What Skyfolio stores about you, who can see it, and how to take it back.{% endblock %}
{% block content %}
<ul class="banner checklist">
  <li>No adverts, no analytics and no tracking. We don’t sell your data.</li>
  <li>Other spotters see the country of a spotting, never its position.</li>
  <li>You can export or delete your data at any time, from Profile.</li>
  <li>You can read the guide without an account.</li>
</ul>

<h2>What we store</h2>
<dl>
  <dt>Your account</dt>
  <dd>
    Your e-mail address, display name and home country if you give one, when you joined and accepted
    the rules, and whether curators may reuse your photos. We use your address only to send the
    codes and export links that you ask for.
  </dd>
  <dt>How you sign in</dt>
  <dd>
    The start and end date of each sign-in. If you use Apple, Google or another provider, the
    identifier it gives us for you, and your address if it confirms that the address is yours. For
    Apple, also a token that lets us end the link when you delete your account.
  </dd>
  <dt>Your spottings</dt>
  <dd>
    The photo, the type you chose, your note, the country, and the time it was taken with its offset
    from UTC. If you allow location, or a library photo carries one, also the position, rounded to
    about 100 metres. Camera details and any position inside the photo file are removed.
  </dd>
  <dt>Votes and stars</dt>
  <dd>Your votes and suggested types, their outcomes and whether you’ve read them, and your stars.</dd>
  <dt>Membership</dt>
  <dd>Your member number and when you verified it. The society gives us its numbers and their expiry dates.</dd>
  <dt>Reports and blocks</dt>
  <dd>Reports that you make or that are made about you, what curators decided, and who you’ve blocked.</dd>
  <dt>Technical records</dt>
  <dd>
    To limit abuse, we briefly count requests against a hash of your IP address, e-mail address or
    account. Our request logs hold the kind of request and its result, not who made it. The app
    sends your time zone to get the right day’s feature, and we don’t keep it.
  </dd>
</dl>

<h2>Who can see it</h2>
<dl>
  <dt>Other spotters</dt>
  <dd>
    The photo, type, note and country of a spotting that awaits votes, when you uploaded it, and your
    display name. People who voted on it keep its thumbnail in their outcomes. No spotter sees your
    address, your position, or who cast a vote or made a report.
  </dd>
  <dt>Anyone, if you agree</dt>
  <dd>
    With photo reuse turned on, curators may show your confirmed photos in the public guide and in
    the members’ daily feature, credited to you. It’s off until you turn it on, and turning it off
    takes them down.
  </dd>
  <dt>Curators</dt>
  <dd>The society’s staff see accounts, spottings and reports, to moderate and to manage membership.</dd>
  <dt>Service providers</dt>
  <dd>
    The companies that host our servers and deliver our e-mail handle data for us. A sign-in provider
    that you choose learns that you use Skyfolio.
  </dd>
</dl>

<h2>On your phone</h2>
<p>
  The app keeps your sign-in, your settings, pending uploads, and copies of the guide and your
  collection. It reads your location only while you make a spotting, and works out the country on
  the phone. Reminders are set on the phone, with no push service. This site sets one cookie, on the
  deletion page, to protect its form.
</p>

<h2>How long we keep it</h2>
<table>
  <tr><th scope="row">Your account and spottings</th><td>Until you delete them</td></tr>
  <tr><th scope="row">An e-mailed code</th><td>Works for {{ code_lifetime_minutes }} minutes</td></tr>
  <tr><th scope="row">A sign-in</th><td>{{ session_lifetime_days }} days, or until you sign out</td></tr>
  <tr><th scope="row">An unfinished upload</th><td>{{ unpublished_lifetime_days }} days</td></tr>
  <tr><th scope="row">An export</th><td>{{ export_lifetime_days }} days</td></tr>
</table>

<h2>Export and deletion</h2>
<p>
  In Profile, <strong>Export my data</strong> e-mails you a link to your data and photos.
  <strong>Request data deletion</strong>, or the <a href="/delete-account">deletion page</a>, signs
  you out and hides your spottings and photos at once. We then erase them and your account, usually
  within a day and always within 30 days.
</p>
<p>A few things remain afterwards:</p>
<ul>
  <li>Your votes on spottings that were already decided, with no link to you.</li>
  <li>A record that a curator acted, with no link to you.</li>
  <li>Your member number on the society’s list, with no link to an account.</li>
  <li>If you were banned, a hash of your address or sign-in identifier, so that the ban holds.</li>
  <li>Apple’s token, for up to {{ revocation_retry_days }} days, if we can’t reach Apple to end the link.</li>
  <li>Copies in our backups, which we delete within the same 30 days.</li>
  <li>Copies of a photo that other people’s phones had already loaded, until their cache clears.</li>
</ul>

<h2>Questions</h2>
<p>To ask about your data or have it corrected, write to {{ render_email_link(support_email) }}.</p>
{% endblock %}
