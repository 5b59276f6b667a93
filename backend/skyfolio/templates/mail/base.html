<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f1f5f9; color: #0f172a; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 32px; border-radius: 12px 12px 0 0; background: #1d4ed8; color: #ffffff; font-size: 22px; font-weight: 700">Skyfolio</td>
      </tr>
      <tr>
        <td style="padding: 32px; border-radius: 0 0 12px 12px; background: #ffffff">{% block content %}{% endblock %}</td>
      </tr>
      <tr>
        <td align="center" style="padding: 20px 32px; color: #475569; font-size: 13px">
          Questions? Write to <a href="mailto:{{ support_email }}" style="color: #1d4ed8">{{ support_email }}</a>.
        </td>
      </tr>
    </table>
  </body>
</html>
