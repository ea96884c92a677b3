{% import "macros/components.html" as ui %}

{# Keyed by TicketStatus. #}
{% set STATUSES = {
  "unused": {"icon": "ticket", "variant": "success", "label": _("Unused"), "total_label": _("Unused tickets")},
  "partly_used": {"icon": "chart", "variant": "warning", "label": _("Partly used"), "total_label": _("Partly used tickets")},
  "used": {"icon": "success", "variant": "neutral", "label": _("Used"), "total_label": _("Used tickets")},
  "suspended": {"icon": "warning", "variant": "warning", "label": pgettext("ticket", "Suspended"), "total_label": _("Suspended tickets")},
  "expired": {"icon": "clock", "variant": "neutral", "label": _("Expired"), "total_label": _("Expired tickets")},
  "revoked": {"icon": "error", "variant": "error", "label": _("Revoked"), "total_label": _("Revoked tickets")},
} %}

{% macro ticket_badge(status) -%}
{{ ui.badge(STATUSES[status].label, STATUSES[status].variant) }}
{%- endmacro %}

{% macro batch_badge(usage) -%}
{% if usage.batch.revoked_at %}
{{ ui.badge(pgettext("batch", "Revoked"), "error") }}
{% elif usage.valid_count or usage.status_counts["suspended"] %}
{{ ui.badge(pgettext("batch", "Active"), "success") }}
{% elif usage.status_counts["expired"] %}
{{ ui.badge(_("Expired")) }}
{% else %}
{{ ui.badge(pgettext("batch", "Finished")) }}
{% endif %}
{%- endmacro %}
