{% from "components.html" import render_breakdown, render_breakdown_row, render_card, render_total, render_total_row %}
{% set totals = report.totals %}
{% set format_number = translator.format_number %}
<!doctype html>
<html lang="{{ translator.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #141210 !important; color: #fafaf9 !important; }
      .card { background: #221f1c !important; }
      .secondary { color: #a8a29e !important; }
      .accent { color: #fdba74 !important; }
      .track { background: #3a3531 !important; }
      .button { background: #f5852e !important; color: #1c1917 !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #f2f2f7">
  <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f2f2f7; color: #1c1917; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 21px">
    <tr>
      <td align="center" style="padding: 32px 16px">
        <table role="presentation" width="560" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 560px">
          <tr>
            <td>
              <div class="accent" style="font-size: 12px; line-height: 16px; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; color: #ad4a00">Tikra · {{ _("Daily summary") }}</div>
              <h1 style="margin: 6px 0 2px; font-size: 28px; line-height: 34px; font-weight: 800; letter-spacing: -0.4px">{{ translator.format_weekday_date(report.day) }}</h1>
              <p class="secondary" style="margin: 0 0 20px; color: #6b645f; word-break: break-word">{{ organisation.name }}</p>

              {{ render_total_row(
                render_total(_("Redeemed"), format_number(totals.redeemed_count), "#05855f"),
                render_total(_("Customers served"), format_number(totals.served_customer_count), "#ee7014"),
              ) }}
              {{ render_total_row(
                render_total(_("Rejected"), format_number(totals.rejected_count), "#dc2645"),
                render_total(_("Reversed"), format_number(totals.reversed_count), "#a8a29e"),
              ) }}

              {% if totals.redeemed_count %}
                {% call render_breakdown(_("By site")) %}
                  {% for site in report.sites %}
                    {{ render_breakdown_row(site.site_name, format_number(site.redeemed_count), site.redeemed_count / totals.redeemed_count) }}
                  {% endfor %}
                {% endcall %}
                {% call render_breakdown(_("By service")) %}
                  {% for service in report.services %}
                    {{ render_breakdown_row(translator.get_service_name(service), format_number(service.redeemed_count), service.redeemed_count / totals.redeemed_count) }}
                  {% endfor %}
                {% endcall %}
              {% else %}
                {% call render_card() %}
                  <p class="secondary" style="margin: 8px 0; color: #6b645f; text-align: center">{{ _("Nothing was redeemed on this day.") }}</p>
                {% endcall %}
              {% endif %}

              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px">
                <tr>
                  <td class="button" align="center" style="border-radius: 16px; background: #3d3531">
                    <a class="button" href="{{ redemptions_url }}" style="display: block; padding: 16px; border-radius: 16px; font-weight: 700; color: #ffffff; text-decoration: none">{{ _("See the day’s redemptions") }}</a>
                  </td>
                </tr>
              </table>

              <p class="secondary" style="margin: 24px 0 0; font-size: 13px; line-height: 18px; color: #6b645f; text-align: center">
                {{ _("You get this email because you turned on the daily summary.") }}
                <a class="accent" href="{{ settings_url }}" style="color: #ad4a00; white-space: nowrap">{{ _("Turn it off") }}</a>
              </p>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
