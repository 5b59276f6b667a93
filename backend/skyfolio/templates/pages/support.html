{% extends "pages/base.html" %}
{% block title %}Support{% endblock %}
{% block lede %}Answers to common questions, and a way to reach us.{% endblock %}
{% block content %}
<div>
  <details>
    <summary>My sign-in code hasn’t arrived</summary>
    <p>
      Check your spam folder and the spelling of your address. A code works once, for
      {{ code_lifetime_minutes }} minutes, and asking for a new one cancels the last.
    </p>
  </details>
  <details>
    <summary>I signed in and my collection is gone</summary>
    <p>
      You may have started a second account by signing in another way, such as with Apple’s Hide My
      Email. Sign out, then sign in the way you did the first time.
    </p>
  </details>
  <details>
    <summary>My spotting is stuck in Pending uploads</summary>
    <p>
      Spottings made offline wait until you send them. In Collection, open the “…” menu and choose
      <strong>Upload pending</strong> or <strong>Retry failed</strong>. If one keeps failing, write
      to us, and don’t uninstall the app: the photo is only on your phone.
    </p>
  </details>
  <details>
    <summary>Why is my spotting disputed?</summary>
    <p>
      Five spotters judge each one, and it’s confirmed when at least three agree. Open a disputed
      spotting to see which types they suggested instead.
    </p>
  </details>
  <details>
    <summary>How do I earn stars?</summary>
    <p>
      A confirmed spotting earns 1 star. Your first of a type adds 1 if it’s common, 2 if uncommon
      and 4 if rare. A vote that matches the outcome earns 1, up to 10 a day.
    </p>
  </details>
  <details>
    <summary>My member number isn’t accepted</summary>
    <p>
      “Number not found” means that it has expired or isn’t on the society’s list yet. A number links
      to one account, so if yours is already linked, write to us and a curator will free it.
    </p>
  </details>
  <details>
    <summary>I’m not told about vote outcomes</summary>
    <p>
      Outcomes arrive while the app is open, and any you missed are waiting the next time you open
      it. Check that <strong>Vote outcomes</strong> is on in Profile.
    </p>
  </details>
  <details>
    <summary>How do I export or delete my data?</summary>
    <p>
      Both are in Profile. If you no longer have the app, you can
      <a href="/delete-account">delete your account here</a>.
    </p>
  </details>
</div>

<section class="banner contact">
  <h2>Still stuck?</h2>
  <p>Write to {{ support_email }}. Tell us what happened and which phone you use.</p>
  <a class="button" href="mailto:{{ support_email }}">E-mail support</a>
</section>
{% endblock %}
