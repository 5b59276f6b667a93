{#- Mail clients drop linked styles, so the light theme is inline and only the dark one is a sheet. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #020617 !important; color: #f8fafc !important; }
        a { color: #60a5fa !important; }
        .card { background: #0f172a !important; border-color: #1e293b !important; }
        .secondary { color: #94a3b8 !important; }
        .code { background: #12294d !important; }
        .button { background: #60a5fa !important; color: #020617 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f8fafc; color: #0f172a">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td style="padding: 0 4px 16px; font: 600 24px/36px Newsreader, Georgia, serif">
          <img src="{{ public_url }}/static/icon.png" alt="" width="36" height="36" style="margin-right: 6px; vertical-align: top" />
          Skyfolio
        </td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 24px; border: 1px solid #e2e8f0; border-radius: 12px; background: #ffffff">
          <h1 style="margin: 0 0 8px; font: 600 28px/34px Newsreader, Georgia, serif">{% block title %}{% endblock %}</h1>
          {% block content %}{% endblock %}
          <p class="secondary" style="margin: 0; color: #475569; font-size: 14px; line-height: 20px">{% block note %}{% endblock %}</p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 16px 4px; color: #475569; font-size: 13px">
          Questions? Write to <a href="mailto:{{ support_email }}" style="color: #0062cc">{{ support_email }}</a>.
        </td>
      </tr>
    </table>
  </body>
</html>
