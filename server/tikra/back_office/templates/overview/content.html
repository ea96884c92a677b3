{% import "macros/components.html" as ui %}
{% import "macros/redemptions.html" as redemptions with context %}
{% set totals = report.totals %}
{% set day_path = "/back-office/redemptions?first_day=%s&last_day=%s" | format(report.day, report.day) %}

<div class="stack" data-day="{{ report.day }}">
  {% if setup_progress and false in setup_progress %}
  {% include "overview/setup.html" %}
  {% endif %}

  <div class="statistics">
    {{ ui.statistic(_("Redeemed"), translator.format_number(totals.redeemed_count), "success", "success", day_path ~ "&status=redeemed") }}
    {{ ui.statistic(_("Rejected"), translator.format_number(totals.rejected_count), "error", "error", day_path ~ "&status=rejected") }}
    {{ ui.statistic(_("Reversed"), translator.format_number(totals.reversed_count), "reverse", "neutral", day_path ~ "&status=reversed") }}
    {{ ui.statistic(_("Customers served"), translator.format_number(totals.served_customer_count), "customers", "accent") }}
  </div>

  <div class="columns overview-charts">
    <section class="card chart-card">
      <h2>{{ _("Redemptions by hour") }}</h2>
      {% if chart_hours | selectattr("redeemed_count") | list %}
      {% include "overview/hour_chart.html" %}
      {% else %}
      {{ ui.empty_state("chart", _("Nothing redeemed yet today"), _("The chart fills in as your staff redeem services.")) }}
      {% endif %}
    </section>
    <section class="card chart-card">
      <h2>{{ _("By site") }}</h2>
      {% if report.sites %}
      <ol class="site-totals">
        {% for site in report.sites %}
        <li>
          <a href="{{ day_path }}&amp;site_id={{ site.site_id }}&amp;status=redeemed">
            <span>{{ site.site_name }}</span> <strong>{{ translator.format_number(site.redeemed_count) }}</strong>
          </a>
          <progress class="progress" value="{{ site.redeemed_count }}" max="{{ report.sites[0].redeemed_count * 1.15 }}" aria-hidden="true"></progress>
        </li>
        {% endfor %}
      </ol>
      {% else %}
      {{ ui.empty_state("site", _("No activity yet"), _("Your busiest sites will appear here.")) }}
      {% endif %}
    </section>
  </div>

  <section class="card">
    <div class="card-header">
      <h2>{{ _("Latest redemptions") }}</h2>
      <span class="badge variant-success connection-live">{{ _("Live") }}</span>
      <span class="badge variant-warning connection-lost">{{ _("Reconnecting…") }}</span>
      <a class="link" href="/back-office/redemptions">{{ _("See all") }}</a>
    </div>
    {% if records %}
    {{ redemptions.table(records, day_start=report.hours[0].start) }}
    {% else %}
    {{ ui.empty_state("redemptions", _("No redemptions yet"), _("They appear here as soon as staff redeem a service in the app.")) }}
    {% endif %}
  </section>
</div>
