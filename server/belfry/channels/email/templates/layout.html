{# Mail clients need tables and inline styles. The style element adds only dark mode and narrow screens. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no, date=no" />
    <title>{{ subject }}</title>
    <style>
      @media (max-width: 480px) {
        .content { padding: 24px !important; }
        .header { padding: 20px 24px !important; }
      }
      @media (prefers-color-scheme: dark) {
        .page { background: #0b110d !important; }
        .content { background: #15201a !important; color: #f9fafb !important; }
        .header { background: #064e3b !important; color: #f9fafb !important; }
        .inset { background: #1d2b23 !important; }
        .muted { color: #a9b2bd !important; }
        .label { color: #34d399 !important; }
        .button { background: #34d399 !important; color: #0b110d !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #eff2f0">
    <div style="display: none; max-height: 0; overflow: hidden">{% block preview %}{% endblock %}</div>
    <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #eff2f0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="520" cellpadding="0" cellspacing="0"
            style="width: 100%; max-width: 520px; table-layout: fixed; word-wrap: break-word; font-size: 17px;
              line-height: 1.45; font-family: -apple-system, 'Segoe UI', Roboto, Inter, Arial, sans-serif">
            <tr>
              <td class="header" align="left"
                style="padding: 20px 32px; border-radius: 28px 28px 0 0; background: #d1fae5; color: #111827">
                <img src="cid:logo@belfry" width="40" height="40" alt="" style="vertical-align: middle" />
                <span style="padding-left: 6px; vertical-align: middle; font-size: 22px; font-weight: 800">Belfry</span>
              </td>
            </tr>
            <tr>
              <td class="content" align="left"
                style="padding: 32px; border-radius: 0 0 28px 28px; background: #ffffff; color: #111827">
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td class="muted" align="center" style="padding: 20px 24px 0; color: #5b6472; font-size: 14px">
                {% block footer %}{% endblock %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
