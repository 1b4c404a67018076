<!doctype html>
<html lang="{{ content.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#eaf3fa;color:#16202c;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;background:#ffffff;border-radius:12px;overflow:hidden">
      <tr>
        <td style="padding:16px 24px;background:#0b6bb3;color:#ffffff;font-size:18px;font-weight:700">Trenchlog</td>
      </tr>
      <tr>
        <td style="padding:24px">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{ content.heading }}</h1>
          <p style="margin:0 0 20px">{{ content.body }}</p>
          {% if content.code %}
          <p style="margin:0 0 20px;padding:14px;background:#eaf3fa;border-radius:8px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">{{ content.code }}</p>
          {% endif %}
          {% if content.link %}
          <p style="margin:0 0 20px"><a href="{{ content.link.url }}" style="display:inline-block;padding:12px 24px;background:#0b6bb3;border-radius:8px;color:#ffffff;font-weight:600;text-decoration:none">{{ content.link.label }}</a></p>
          {% endif %}
          <p style="margin:0;color:#566273;font-size:14px">{{ content.footer }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
