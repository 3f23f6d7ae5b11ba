<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Your Cuestack code</title>
  {# Some mail clients drop the style element, so the light theme is inline. #}
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #1f1c1b !important; }
      .card { background: #2f2c2b !important; }
      .bar { background: #ffffff !important; }
      .primary { color: #ffffff !important; }
      .secondary { color: #b8b7b7 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#f2f0ee">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-family:Rubik,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
          <tr>
            <td style="padding:0 8px 16px">
              {# The logo is made of boxes, because mail clients block SVG and remote images. #}
              <table role="presentation" cellpadding="0" cellspacing="0">
                <tr>
                  <td style="padding-right:8px;font-size:0;line-height:0">
                    <div class="bar" style="display:inline-block;width:17px;height:6px;border-radius:3px;background:#1f1c1b"></div>
                    <div style="display:inline-block;width:6px;height:6px;margin-left:3px;border-radius:3px;background:#4ad295"></div>
                    <div style="width:26px;height:6px;margin-top:3px;border-radius:3px;background:#8c8988"></div>
                    <div style="width:26px;height:6px;margin-top:3px;border-radius:3px;background:#8c8988;opacity:0.5"></div>
                  </td>
                  <td class="primary" style="color:#1f1c1b;font-size:18px;font-weight:600">Cuestack</td>
                </tr>
              </table>
            </td>
          </tr>
          <tr>
            <td class="card" style="padding:32px 24px;background:#fcfcfc;border-radius:16px">
              <h1 class="primary" style="margin:0;color:#1f1c1b;font-size:22px;font-weight:600">Your code</h1>
              <p class="secondary" style="margin:8px 0 24px;color:#625f5f;font-size:15px;line-height:22px">Enter it where you asked for it. It works once and expires in {{ minutes }} minutes.</p>
              <p class="page primary" style="margin:0;padding:20px 0 20px 8px;background:#f2f0ee;border-radius:8px;color:#1f1c1b;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">{{ code }}</p>
              <p class="secondary" style="margin:24px 0 0;color:#625f5f;font-size:14px;line-height:21px">If you didn't ask for a code, ignore this message. Never share the code: it opens your account.</p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding:16px 8px 0;color:#625f5f;font-size:12px">
              {{ settings.operator_name }} &middot; <a class="secondary" href="{{ settings.public_url }}/privacy" style="color:#625f5f">Privacy policy</a>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
