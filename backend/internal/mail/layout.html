<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#f5f5f5;color:#1c1c1e;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word">
    <tr>
      <td style="padding:0 0 16px;color:#0066d6;font-size:20px;font-weight:700">Kinstay</td>
    </tr>
    <tr>
      <td style="padding:24px;background:#ffffff;border:1px solid #e0e0e0;border-radius:12px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{.Heading}}</h1>
        {{- range .Paragraphs}}
        <p style="margin:0 0 16px;white-space:pre-line">{{.}}</p>
        {{- end}}
        {{- with .Code}}
        <p style="margin:0 0 16px;padding:12px;background:#e5f0fb;border-radius:8px;font-size:30px;font-weight:700;letter-spacing:3px;text-align:center">{{.}}</p>
        {{- end}}
        {{- if .Button.URL}}
        <a href="{{.Button.URL}}" style="display:block;padding:12px;background:#0066d6;border-radius:8px;color:#ffffff;font-weight:600;text-align:center;text-decoration:none">{{.Button.Label}}</a>
        {{- end}}
      </td>
    </tr>
    <tr>
      <td style="padding:16px 0 0;color:#666666;font-size:13px">
        {{.Footer}}
        {{- if .FooterLink.URL}}
        <a href="{{.FooterLink.URL}}" style="color:#0066d6">{{.FooterLink.Label}}</a>
        {{- end}}
      </td>
    </tr>
  </table>
</body>
</html>
