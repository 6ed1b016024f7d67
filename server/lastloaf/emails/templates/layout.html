{#- Tables and inline styles, because many mail clients ignore style sheets and CSS layout. -#}
{%- set heading_font = "font-family:Fraunces,Georgia,serif;font-weight:600" -%}
{%- set body_font = "font-family:'Nunito Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif" -%}
{%- set button_style = "display:block;box-sizing:border-box;width:100%;padding:15px 24px;border:0;border-radius:16px;background:#1F5135;color:#FFFFFF;font-size:16px;font-weight:700;line-height:22px;text-align:center;text-decoration:none;cursor:pointer;" ~ body_font -%}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ content.title }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F8F7F0;color:#18241B;{{ body_font }}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;table-layout:fixed;overflow-wrap:break-word">
  <tr>
    <td align="center" style="padding:24px;border-radius:28px 28px 0 0;background:#1F5135">
      <img src="{{ mascot_url }}" width="96" height="88" alt="" style="display:block;margin-bottom:8px;padding:16px 12px;border-radius:60px;background:#DFEEDD">
      <div style="color:#FFFFFF;font-size:28px;{{ heading_font }}">Lastloaf</div>
    </td>
  </tr>
  <tr>
    <td style="padding:28px 24px;border-radius:0 0 28px 28px;background:#FFFFFF">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;{{ heading_font }}">{{ content.title }}</h1>
      <p style="margin:0;font-size:16px;line-height:24px">{{ content.body }}</p>
      {% for rows in [content.line_items, content.details] if rows %}
      <table cellpadding="0" cellspacing="0" style="width:100%;margin-top:16px;padding:10px 16px;border-radius:14px;background:#F8F7F0;font-size:15px;line-height:22px">
        {% for label, value in rows %}
        <tr>
          <th scope="row" align="left" valign="top" style="padding:5px 16px 5px 0;color:#5A665B;font-weight:400">{{ label }}</th>
          <td align="right" valign="top" style="padding:5px 0;font-weight:700">{{ value }}</td>
        </tr>
        {% endfor %}
      </table>
      {% endfor %}
      {% if content.action and content.action.is_form %}
      <form method="post" action="{{ content.action.url }}" style="margin:24px 0 0">
        <button style="{{ button_style }}">{{ content.action.label }}</button>
      </form>
      {% elif content.action %}
      <a href="{{ content.action.url }}" style="margin-top:24px;{{ button_style }}">{{ content.action.label }}</a>
      {% endif %}
      {% if content.footnote %}
      <p style="margin:20px 0 0;color:#5A665B;font-size:14px;line-height:20px">{{ content.footnote }}</p>
      {% endif %}
    </td>
  </tr>
  <tr>
    <td align="center" style="padding:20px 16px;color:#5A665B;font-size:14px;line-height:24px">
      <div>{{ translate(language, "layout.tagline") }}</div>
      {% if social_links %}
      <div>
        {{ translate(language, "layout.follow_us") }}:
        {% for link in social_links %}
        <a href="{{ link.url }}" style="color:#1F5135;font-weight:700">{{ link.name }}</a>{{ "" if loop.last else " ·" }}
        {% endfor %}
      </div>
      {% endif %}
      {% if content.unsubscribe_url %}
      <a href="{{ content.unsubscribe_url }}" style="color:#5A665B">{{ translate(language, "layout.unsubscribe") }}</a>
      {% endif %}
    </td>
  </tr>
</table>
</body>
</html>
