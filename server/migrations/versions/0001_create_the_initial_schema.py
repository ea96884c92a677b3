"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.AutoString(), nullable=False),
        sa.Column("support_phone", sqlmodel.AutoString(), nullable=True),
        sa.Column("support_email", sqlmodel.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation")),
    )
    op.create_table(
        "sign_in_failure",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("client_key", sqlmodel.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failure")),
    )
    op.create_index(
        op.f("ix_sign_in_failure_client_key_created_at"),
        "sign_in_failure",
        ["client_key", "created_at"],
        unique=False,
    )
    op.create_table(
        "administrator",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=False),
        sa.Column("login", sqlmodel.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.Enum("EN", "LT", name="locale"), nullable=False),
        sa.Column("daily_summary_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_administrator_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administrator")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_administrator_auth_uid")),
        sa.UniqueConstraint("login", name=op.f("uq_administrator_login")),
    )
    op.create_index(
        op.f("ix_administrator_organisation_id"), "administrator", ["organisation_id"], unique=False
    )
    op.create_table(
        "api_key",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("key_prefix", sqlmodel.AutoString(), nullable=False),
        sa.Column("key_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("revoked_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_api_key_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_key")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_api_key_key_hash")),
    )
    op.create_index(
        op.f("ix_api_key_organisation_id"), "api_key", ["organisation_id"], unique=False
    )
    op.create_table(
        "customer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_customer_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer")),
        sa.UniqueConstraint(
            "organisation_id", "external_id", name=op.f("uq_customer_organisation_id_external_id")
        ),
    )
    op.create_index(
        "ix_customer_external_id_search",
        "customer",
        ["organisation_id", sa.literal_column("lower(external_id)").label("lower_external_id")],
        unique=False,
        postgresql_ops={"lower_external_id": "text_pattern_ops"},
    )
    op.create_index(
        op.f("ix_customer_organisation_id_created_at_id"),
        "customer",
        ["organisation_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "form_submission",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_path", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_form_submission_organisation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_form_submission")),
    )
    op.create_table(
        "purchase_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("uploaded_by", sqlmodel.AutoString(), nullable=False),
        sa.Column("ignored_headers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("catalogue_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("sample_purchases", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("new_purchase_count", sa.Integer(), nullable=False),
        sa.Column("expired_purchase_count", sa.Integer(), nullable=False),
        sa.Column("new_customer_count", sa.Integer(), nullable=False),
        sa.Column("new_code_count", sa.Integer(), nullable=False),
        sa.Column("skipped_row_count", sa.Integer(), nullable=False),
        sa.Column("invalid_row_count", sa.Integer(), nullable=False),
        sa.Column("error_count", sa.Integer(), nullable=False),
        sa.Column("completed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "completed_at IS NULL OR error_count = 0",
            name=op.f("ck_purchase_import_completed_without_errors"),
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_purchase_import_organisation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_import")),
    )
    op.create_index(
        op.f("ix_purchase_import_organisation_id_created_at"),
        "purchase_import",
        ["organisation_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "service_preset",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name_en", sqlmodel.AutoString(), nullable=False),
        sa.Column("name_lt", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind", sa.Enum("ONE_TIME", "SUBSCRIPTION", name="entitlementkind"), nullable=False
        ),
        sa.Column("uses", sa.Integer(), nullable=True),
        sa.Column(
            "period_interval", sa.Enum("DAY", "WEEK", "MONTH", name="calendarunit"), nullable=True
        ),
        sa.Column("validity_count", sa.Integer(), nullable=False),
        sa.Column(
            "validity_unit", sa.Enum("DAY", "WEEK", "MONTH", name="calendarunit"), nullable=False
        ),
        sa.CheckConstraint(
            "kind = 'SUBSCRIPTION' OR (uses IS NOT NULL AND period_interval IS NULL)",
            name=op.f("ck_service_preset_one_time_columns"),
        ),
        sa.CheckConstraint(
            "uses >= 1 AND validity_count >= 1", name=op.f("ck_service_preset_positive_counts")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_service_preset_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_preset")),
    )
    op.create_index(
        op.f("ix_service_preset_organisation_id"),
        "service_preset",
        ["organisation_id"],
        unique=False,
    )
    op.create_table(
        "site",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_site_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site")),
    )
    op.create_index(op.f("ix_site_organisation_id"), "site", ["organisation_id"], unique=False)
    op.create_table(
        "ticket_batch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("note", sqlmodel.AutoString(), nullable=True),
        sa.Column("service_name_en", sqlmodel.AutoString(), nullable=False),
        sa.Column("service_name_lt", sqlmodel.AutoString(), nullable=False),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.Column("uses_per_ticket", sa.Integer(), nullable=False),
        sa.Column("valid_from", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("valid_until", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("revoked_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "ticket_count >= 1 AND uses_per_ticket >= 1",
            name=op.f("ck_ticket_batch_positive_counts"),
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_ticket_batch_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_batch")),
        sa.UniqueConstraint(
            "organisation_id", "number", name=op.f("uq_ticket_batch_organisation_id_number")
        ),
    )
    op.create_table(
        "audit_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "actor_kind",
            sa.Enum("ADMINISTRATOR", "API_KEY", "COMMAND", name="actorkind"),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "ORGANISATION_CREATED",
                "ORGANISATION_UPDATED",
                "SITE_CREATED",
                "SITE_UPDATED",
                "OPERATOR_CREATED",
                "OPERATOR_UPDATED",
                "ADMINISTRATOR_CREATED",
                "ADMINISTRATOR_UPDATED",
                "PASSWORD_CHANGED",
                "API_KEY_CREATED",
                "API_KEY_REVOKED",
                "SERVICE_CREATED",
                "SERVICE_UPDATED",
                "SERVICE_DELETED",
                "CUSTOMER_CREATED",
                "ENTITLEMENT_CREATED",
                "ENTITLEMENT_UPDATED",
                "CODE_ISSUED",
                "CODE_REVOKED",
                "REDEMPTION_REVERSED",
                "TICKET_BATCH_ISSUED",
                "TICKET_BATCH_REVOKED",
                "PURCHASES_IMPORTED",
                name="auditaction",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_audit_event_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_audit_event_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_event")),
    )
    op.create_index(
        op.f("ix_audit_event_actor_id_created_at"),
        "audit_event",
        ["actor_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_event_organisation_id_created_at_id"),
        "audit_event",
        ["organisation_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "entitlement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind", sa.Enum("ONE_TIME", "SUBSCRIPTION", name="entitlementkind"), nullable=False
        ),
        sa.Column("service_name_en", sqlmodel.AutoString(), nullable=False),
        sa.Column("service_name_lt", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ACTIVE", "EXHAUSTED", "EXPIRED", "SUSPENDED", name="entitlementstatus"),
            nullable=False,
        ),
        sa.Column("valid_from", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("valid_until", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("issued_valid_until", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("timezone", sqlmodel.AutoString(), nullable=False),
        sa.Column("total_uses", sa.Integer(), nullable=True),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.Column("exhausted_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("period_uses", sa.Integer(), nullable=True),
        sa.Column(
            "period_interval", sa.Enum("DAY", "WEEK", "MONTH", name="calendarunit"), nullable=True
        ),
        sa.Column("period_index", sa.Integer(), nullable=False),
        sa.Column("period_start", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("period_end", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("period_used", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(kind = 'ONE_TIME') = (total_uses IS NOT NULL)",
            name=op.f("ck_entitlement_total_uses_kind"),
        ),
        sa.CheckConstraint(
            "kind = 'SUBSCRIPTION' OR num_nonnulls(period_uses, period_interval) = 0",
            name=op.f("ck_entitlement_period_kind"),
        ),
        sa.CheckConstraint(
            "(exhausted_at IS NOT NULL) = (used_count IS NOT DISTINCT FROM total_uses)",
            name=op.f("ck_entitlement_exhausted_at_last_use"),
        ),
        sa.CheckConstraint(
            "period_used >= 0 AND period_used <= period_uses",
            name=op.f("ck_entitlement_period_used_range"),
        ),
        sa.CheckConstraint(
            "total_uses >= 1 AND period_uses >= 1", name=op.f("ck_entitlement_positive_limits")
        ),
        sa.CheckConstraint(
            "used_count >= 0 AND used_count <= total_uses",
            name=op.f("ck_entitlement_used_count_range"),
        ),
        sa.CheckConstraint("valid_from < valid_until", name=op.f("ck_entitlement_validity_order")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_entitlement_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_entitlement_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entitlement")),
        sa.UniqueConstraint(
            "organisation_id",
            "external_id",
            name=op.f("uq_entitlement_organisation_id_external_id"),
        ),
    )
    op.create_index(
        op.f("ix_entitlement_customer_id"), "entitlement", ["customer_id"], unique=False
    )
    op.create_table(
        "operator",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=False),
        sa.Column("login", sqlmodel.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.AutoString(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.Enum("EN", "LT", name="locale"), nullable=False),
        sa.Column("display_name", sqlmodel.AutoString(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_operator_organisation_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["site.id"], name=op.f("fk_operator_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_operator_auth_uid")),
        sa.UniqueConstraint("login", name=op.f("uq_operator_login")),
    )
    op.create_index(
        op.f("ix_operator_organisation_id"), "operator", ["organisation_id"], unique=False
    )
    op.create_index(op.f("ix_operator_site_id"), "operator", ["site_id"], unique=False)
    op.create_table(
        "purchase_import_error",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("error_index", sa.Integer(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column(
            "column",
            sa.Enum(
                "PURCHASE_ID",
                "CUSTOMER_ID",
                "SERVICE",
                "CODE",
                "CODE_KIND",
                "USES",
                "VALID_FROM",
                "VALID_UNTIL",
                name="importcolumn",
            ),
            nullable=True,
        ),
        sa.Column("value", sqlmodel.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "UNBALANCED_QUOTES",
                "TOO_MANY_CELLS",
                "MISSING_VALUE",
                "INVALID_TEXT",
                "FORMULA_ERROR",
                "CONVERTED_TO_NUMBER",
                "INVALID_CODE",
                "INVALID_CODE_KIND",
                "INVALID_USES",
                "INVALID_DATE",
                "AMBIGUOUS_DATE",
                "UNKNOWN_SERVICE",
                "TICKET_NOT_ALLOWED",
                "VALID_UNTIL_TOO_EARLY",
                "DUPLICATE_PURCHASE",
                "DUPLICATE_CODE",
                "PURCHASE_MISMATCH",
                "NEW_CODE_FOR_STORED_PURCHASE",
                "LEADING_ZEROS_MISMATCH",
                "CODE_TAKEN",
                name="rowerrorkind",
            ),
            nullable=False,
        ),
        sa.Column("conflicting_value", sqlmodel.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["purchase_import.id"],
            name=op.f("fk_purchase_import_error_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "error_index", name=op.f("pk_purchase_import_error")),
    )
    op.create_table(
        "summary_delivery",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("administrator_id", sa.Uuid(), nullable=False),
        sa.Column("summary_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("fk_summary_delivery_administrator_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_summary_delivery")),
        sa.UniqueConstraint(
            "administrator_id",
            "summary_date",
            name=op.f("uq_summary_delivery_administrator_id_summary_date"),
        ),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("administrator_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("ended_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(operator_id, administrator_id) = 1",
            name=op.f("ck_auth_session_one_account"),
        ),
        sa.ForeignKeyConstraint(
            ["administrator_id"],
            ["administrator.id"],
            name=op.f("fk_auth_session_administrator_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operator.id"], name=op.f("fk_auth_session_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
    )
    op.create_index(
        op.f("ix_auth_session_administrator_id"), "auth_session", ["administrator_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_session_operator_id"), "auth_session", ["operator_id"], unique=False
    )
    op.create_table(
        "customer_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("code", sqlmodel.AutoString(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("ACCOUNT", "TICKET", name="codekind"), nullable=False),
        sa.Column("entitlement_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_batch_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("ACTIVE", "USED", "EXPIRED", "REVOKED", name="codestatus"),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("used_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("used_site_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(kind = 'TICKET') = (entitlement_id IS NOT NULL)",
            name=op.f("ck_customer_code_ticket_has_entitlement"),
        ),
        sa.CheckConstraint(
            "code ~ '^[!-~]+$' AND length(code) BETWEEN 6 AND 64",
            name=op.f("ck_customer_code_code_format"),
        ),
        sa.CheckConstraint(
            "status <> 'USED' OR (kind = 'TICKET' AND num_nulls(used_at, used_site_id) = 0)",
            name=op.f("ck_customer_code_used_ticket_has_time_and_site"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_customer_code_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["entitlement_id"], ["entitlement.id"], name=op.f("fk_customer_code_entitlement_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_customer_code_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_batch_id"], ["ticket_batch.id"], name=op.f("fk_customer_code_ticket_batch_id")
        ),
        sa.ForeignKeyConstraint(
            ["used_site_id"], ["site.id"], name=op.f("fk_customer_code_used_site_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_code")),
        sa.UniqueConstraint("code", name=op.f("uq_customer_code_code")),
    )
    op.create_index(
        op.f("ix_customer_code_customer_id"), "customer_code", ["customer_id"], unique=False
    )
    op.create_index(
        op.f("ix_customer_code_entitlement_id"), "customer_code", ["entitlement_id"], unique=False
    )
    op.create_index(
        op.f("ix_customer_code_ticket_batch_id"), "customer_code", ["ticket_batch_id"], unique=False
    )
    op.create_table(
        "redemption",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.UTCDateTime(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("entitlement_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("service_name_en", sqlmodel.AutoString(), nullable=False),
        sa.Column("service_name_lt", sqlmodel.AutoString(), nullable=False),
        sa.Column("period_index", sa.Integer(), nullable=False),
        sa.Column("result", sa.Enum("OK", "REJECTED", name="redemptionresult"), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "ALREADY_USED",
                "EXPIRED",
                "EXHAUSTED",
                "SUSPENDED",
                "NOT_YET_VALID",
                name="rejectioncode",
            ),
            nullable=True,
        ),
        sa.Column("reversed_at", sqlmodel.UTCDateTime(), nullable=True),
        sa.Column("reversal_reason", sqlmodel.AutoString(), nullable=True),
        sa.CheckConstraint(
            "(result = 'REJECTED') = (error_code IS NOT NULL)",
            name=op.f("ck_redemption_rejection_has_code"),
        ),
        sa.CheckConstraint(
            "reversed_at IS NULL OR result = 'OK'", name=op.f("ck_redemption_only_success_reversed")
        ),
        sa.CheckConstraint(
            "(reversed_at IS NULL) = (reversal_reason IS NULL)",
            name=op.f("ck_redemption_reversal_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customer.id"], name=op.f("fk_redemption_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["entitlement_id"], ["entitlement.id"], name=op.f("fk_redemption_entitlement_id")
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operator.id"], name=op.f("fk_redemption_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_redemption_organisation_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["site.id"], name=op.f("fk_redemption_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemption")),
    )
    op.create_index(
        op.f("ix_redemption_customer_id_created_at"),
        "redemption",
        ["customer_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_redemption_entitlement_id_created_at"),
        "redemption",
        ["entitlement_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "ix_redemption_operator",
        "redemption",
        ["operator_id", "created_at", "site_id", "service_name_en"],
        unique=False,
    )
    op.create_index(
        op.f("ix_redemption_organisation_id_created_at_id"),
        "redemption",
        ["organisation_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_redemption_rejected",
        "redemption",
        ["organisation_id", "created_at", "site_id", "operator_id", "service_name_en"],
        unique=False,
        postgresql_where=sa.text("error_code IS NOT NULL"),
    )
    op.create_index(
        "ix_redemption_reversed",
        "redemption",
        ["organisation_id", "created_at", "site_id", "operator_id", "service_name_en"],
        unique=False,
        postgresql_where=sa.text("reversed_at IS NOT NULL"),
    )
    op.create_index(
        "ix_redemption_service",
        "redemption",
        ["organisation_id", "service_name_en", "created_at", "site_id", "operator_id"],
        unique=False,
    )
    op.create_index(
        "ix_redemption_site",
        "redemption",
        ["site_id", "created_at", "operator_id", "service_name_en"],
        unique=False,
    )
