{#- The frame of every email. Mail clients need tables and inline styles. -#}
{%- set direction = "rtl" if language == "ar" else "ltr" -%}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F0EBE6">
    <table role="presentation" dir="{{ direction }}" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;font:15px/1.6 'IBM Plex Sans Arabic','Segoe UI',Tahoma,Arial,sans-serif;color:#17171C">
      <tr>
        <td style="padding:20px 24px;border-radius:20px 20px 0 0;border-bottom:3px solid #E9C783;background:#293856;color:#F8FAFC;font-size:18px;font-weight:600">
          {%- block sender %}{{ _("Tarhab") }}{% endblock -%}
        </td>
      </tr>
      <tr>
        <td style="padding:24px;border-radius:0 0 20px 20px;background:#FCFAF7">
          {%- block content %}{% endblock -%}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding:16px 24px;color:#5C5C66;font-size:13px">
          {%- block footer %}{% endblock -%}
        </td>
      </tr>
    </table>
  </body>
</html>
