"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audit_log_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("curator_email", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Text(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_log_entries")),
    )
    op.create_index(
        op.f("ix_audit_log_entries_created_at_id"),
        "audit_log_entries",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_log_entries_target_id"), "audit_log_entries", ["target_id"], unique=False
    )
    op.create_table(
        "curators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_curators")),
        sa.UniqueConstraint("email", name=op.f("uq_curators_email")),
    )
    op.create_table(
        "formation_types",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "cloud",
                "optical",
                name="kind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "rarity",
            sa.Enum(
                "common",
                "uncommon",
                "rare",
                name="rarity",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "low",
                "middle",
                "high",
                "any",
                name="level",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "shape",
            sa.Enum(
                "heap",
                "layer",
                "wisp",
                "feature",
                name="shape",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("everyday_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("key_features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("body_text", sa.Text(), nullable=False),
        sa.Column("safety_note", sa.Text(), nullable=True),
        sa.Column("similar_types", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("parent_type_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("min_sun_elevation_degrees", sa.Double(), nullable=True),
        sa.Column("max_sun_elevation_degrees", sa.Double(), nullable=True),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("curator_edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_formation_types")),
    )
    op.create_table(
        "helper_questions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("step", sa.Integer(), nullable=False),
        sa.Column("prompt", sa.Text(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=True),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.CheckConstraint("step BETWEEN 1 AND 4", name=op.f("ck_helper_questions_step_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_helper_questions")),
    )
    op.create_table(
        "media_deletions",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media_deletions")),
    )
    op.create_index(op.f("ix_media_deletions_due_at"), "media_deletions", ["due_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "console",
                "deletion",
                name="codepurpose",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "society_members",
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("number", name=op.f("pk_society_members")),
    )
    op.create_index(
        "ix_society_members_numeric_order",
        "society_members",
        [sa.literal_column("length(number)"), "number"],
        unique=False,
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_table(
        "curator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("curator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["curator_id"],
            ["curators.id"],
            name=op.f("fk_curator_sessions_curator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_curator_sessions")),
    )
    op.create_index(
        op.f("ix_curator_sessions_curator_id"), "curator_sessions", ["curator_id"], unique=False
    )
    op.create_table(
        "pending_member_imports",
        sa.Column("curator_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("member_list", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["curator_id"],
            ["curators.id"],
            name=op.f("fk_pending_member_imports_curator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("curator_id", name=op.f("pk_pending_member_imports")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("allows_photo_reuse", sa.Boolean(), nullable=False),
        sa.Column("member_number", sa.Text(), nullable=True),
        sa.Column("member_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "rules_accepted_at IS NULL OR char_length(display_name) BETWEEN 2 AND 30",
            name=op.f("ck_profiles_display_name_length"),
        ),
        sa.CheckConstraint("stars >= 0", name=op.f("ck_profiles_stars_not_negative")),
        sa.ForeignKeyConstraint(
            ["member_number"],
            ["society_members.number"],
            name=op.f("fk_profiles_member_number"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_profiles_auth_subject")),
        sa.UniqueConstraint("member_number", name=op.f("uq_profiles_member_number")),
    )
    op.create_index(
        op.f("ix_profiles_banned_at"),
        "profiles",
        ["banned_at"],
        unique=False,
        postgresql_where=sa.text("banned_at NOTNULL"),
    )
    op.create_index(
        op.f("ix_profiles_deletion_requested_at"),
        "profiles",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at NOTNULL"),
    )
    op.create_table(
        "auth_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_auth_identities_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_identities")),
        sa.UniqueConstraint("issuer", "subject", name=op.f("uq_auth_identities_issuer_subject")),
    )
    op.create_index(
        op.f("ix_auth_identities_profile_id"), "auth_identities", ["profile_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_auth_sessions_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_profile_id"), "auth_sessions", ["profile_id"], unique=False
    )
    op.create_table(
        "banned_identities",
        sa.Column("identity_hash", sa.Text(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_banned_identities_profile_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("identity_hash", name=op.f("pk_banned_identities")),
    )
    op.create_index(
        op.f("ix_banned_identities_profile_id"), "banned_identities", ["profile_id"], unique=False
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("archive_key", sa.Text(), nullable=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_data_exports_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
    )
    op.create_index(
        op.f("ix_data_exports_profile_id"), "data_exports", ["profile_id"], unique=False
    )
    op.create_table(
        "profile_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "blocker_id <> blocked_id", name=op.f("ck_profile_blocks_distinct_profiles")
        ),
        sa.ForeignKeyConstraint(
            ["blocked_id"],
            ["profiles.id"],
            name=op.f("fk_profile_blocks_blocked_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["profiles.id"],
            name=op.f("fk_profile_blocks_blocker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_profile_blocks")),
    )
    op.create_index(
        op.f("ix_profile_blocks_blocked_id"), "profile_blocks", ["blocked_id"], unique=False
    )
    op.create_index(
        op.f("ix_profile_blocks_blocker_id_created_at_blocked_id"),
        "profile_blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "spottings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("thumb_key", sa.Text(), nullable=True),
        sa.Column("display_key", sa.Text(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("taken_at_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "uploading",
                "awaiting_votes",
                "confirmed",
                "disputed",
                name="spottingstate",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("agree_count", sa.Integer(), nullable=False),
        sa.Column("disagree_count", sa.Integer(), nullable=False),
        sa.Column("stars_awarded", sa.Integer(), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state = 'uploading' OR (image_key IS NOT NULL AND thumb_key IS NOT NULL)",
            name=op.f("ck_spottings_published_with_media"),
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lon IS NULL)", name=op.f("ck_spottings_coordinates_paired")
        ),
        sa.CheckConstraint(
            "abs(lat) <= 90 AND abs(lon) <= 180", name=op.f("ck_spottings_coordinates_range")
        ),
        sa.CheckConstraint(
            "agree_count >= 0 AND disagree_count >= 0 AND agree_count + disagree_count <= 5",
            name=op.f("ck_spottings_vote_count_range"),
        ),
        sa.CheckConstraint("char_length(note) <= 280", name=op.f("ck_spottings_note_length")),
        sa.ForeignKeyConstraint(
            ["type_id"], ["formation_types.id"], name=op.f("fk_spottings_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_spottings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spottings")),
    )
    op.create_index(
        "ix_spottings_confirmed",
        "spottings",
        ["type_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'confirmed'"),
    )
    op.create_index(
        "ix_spottings_confirmed_any_type",
        "spottings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'confirmed'"),
    )
    op.create_index(
        "ix_spottings_decision_due",
        "spottings",
        ["id"],
        unique=False,
        postgresql_where=sa.text("state = 'awaiting_votes' AND agree_count + disagree_count = 5"),
    )
    op.create_index(
        "ix_spottings_feed",
        "spottings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'awaiting_votes'"),
    )
    op.create_index(
        "ix_spottings_rendition_due",
        "spottings",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'uploading' AND display_key IS NULL"),
    )
    op.create_index(
        "ix_spottings_uploading",
        "spottings",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'uploading'"),
    )
    op.create_index(
        op.f("ix_spottings_user_id_state_taken_at_id"),
        "spottings",
        ["user_id", "state", "taken_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_spottings_user_id_taken_at_id"),
        "spottings",
        ["user_id", "taken_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_spottings_user_id_type_id_state_taken_at_id"),
        "spottings",
        ["user_id", "type_id", "state", "taken_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_spottings_user_id_type_id_taken_at_id"),
        "spottings",
        ["user_id", "type_id", "taken_at", "id"],
        unique=False,
    )
    op.create_table(
        "content_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spotting_id", sa.Uuid(), nullable=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject",
            sa.Enum(
                "photo",
                "spotter",
                name="reportsubject",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "not_sky",
                "offensive",
                "not_their_photo",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=True),
        sa.Column(
            "resolution",
            sa.Enum(
                "dismissed",
                "removed",
                "banned",
                "deleted_by_owner",
                name="reportresolution",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(resolution IS NULL) = (resolved_at IS NULL)",
            name=op.f("ck_content_reports_resolution_paired"),
        ),
        sa.CheckConstraint(
            "char_length(details) <= 500", name=op.f("ck_content_reports_details_length")
        ),
        sa.ForeignKeyConstraint(
            ["reported_profile_id"],
            ["profiles.id"],
            name=op.f("fk_content_reports_reported_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["profiles.id"],
            name=op.f("fk_content_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spotting_id"],
            ["spottings.id"],
            name=op.f("fk_content_reports_spotting_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content_reports")),
        sa.UniqueConstraint(
            "spotting_id",
            "reporter_id",
            "subject",
            name=op.f("uq_content_reports_spotting_id_reporter_id_subject"),
        ),
    )
    op.create_index(
        op.f("ix_content_reports_created_at_id"),
        "content_reports",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_content_reports_open",
        "content_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_content_reports_reported_profile_id"),
        "content_reports",
        ["reported_profile_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_content_reports_reporter_id"), "content_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "daily_features",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("publish_date", sa.Date(), nullable=True),
        sa.Column("queue_position", sa.Integer(), nullable=True),
        sa.Column("spotting_id", sa.Uuid(), nullable=True),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumb_key", sa.Text(), nullable=False),
        sa.Column("photographer_name", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("quote_text", sa.Text(), nullable=False),
        sa.Column("quote_source", sa.Text(), nullable=False),
        sa.Column("art_image_key", sa.Text(), nullable=True),
        sa.Column("art_title", sa.Text(), nullable=True),
        sa.Column("art_artist", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "publish_date IS NULL OR queue_position IS NULL",
            name=op.f("ck_daily_features_scheduled_or_queued"),
        ),
        sa.ForeignKeyConstraint(
            ["spotting_id"],
            ["spottings.id"],
            name=op.f("fk_daily_features_spotting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_features")),
        sa.UniqueConstraint("publish_date", name=op.f("uq_daily_features_publish_date")),
    )
    op.create_index(
        op.f("ix_daily_features_queue_position"), "daily_features", ["queue_position"], unique=False
    )
    op.create_index(
        op.f("ix_daily_features_spotting_id"), "daily_features", ["spotting_id"], unique=False
    )
    op.create_table(
        "outcome_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("spotting_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "voter",
                name="outcomerole",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "verdict",
            sa.Enum(
                "agree",
                "disagree",
                name="verdict",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("stars_awarded", sa.Integer(), nullable=False),
        sa.Column("is_first_of_type", sa.Boolean(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'owner') = (verdict IS NULL)",
            name=op.f("ck_outcome_notifications_verdict_for_voter"),
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_outcome_notifications_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spotting_id"],
            ["spottings.id"],
            name=op.f("fk_outcome_notifications_spotting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outcome_notifications")),
        sa.UniqueConstraint(
            "spotting_id",
            "profile_id",
            name=op.f("uq_outcome_notifications_spotting_id_profile_id"),
        ),
    )
    op.create_index(
        op.f("ix_outcome_notifications_profile_id_created_at_id"),
        "outcome_notifications",
        ["profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outcome_notifications_profile_id_role_created_at_id"),
        "outcome_notifications",
        ["profile_id", "role", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_outcome_notifications_unread",
        "outcome_notifications",
        ["profile_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "reference_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Text(), nullable=False),
        sa.Column("spotting_id", sa.Uuid(), nullable=False),
        sa.Column("contributor_name", sa.Text(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumb_key", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["spotting_id"],
            ["spottings.id"],
            name=op.f("fk_reference_photos_spotting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["type_id"], ["formation_types.id"], name=op.f("fk_reference_photos_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reference_photos")),
        sa.UniqueConstraint("spotting_id", name=op.f("uq_reference_photos_spotting_id")),
    )
    op.create_index(
        op.f("ix_reference_photos_type_id"), "reference_photos", ["type_id"], unique=False
    )
    op.create_table(
        "star_awards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("spotting_id", sa.Uuid(), nullable=True),
        sa.Column("type_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "confirmed_spotting",
                "first_of_type",
                "matching_vote",
                name="awardreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_star_awards_amount_positive")),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_star_awards_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["spotting_id"],
            ["spottings.id"],
            name=op.f("fk_star_awards_spotting_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["type_id"], ["formation_types.id"], name=op.f("fk_star_awards_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_star_awards")),
        sa.UniqueConstraint(
            "spotting_id",
            "profile_id",
            "reason",
            name=op.f("uq_star_awards_spotting_id_profile_id_reason"),
        ),
    )
    op.create_index(
        op.f("ix_star_awards_profile_id_created_at_id"),
        "star_awards",
        ["profile_id", "created_at", "id"],
        unique=False,
        postgresql_include=["reason", "amount"],
    )
    op.create_index(
        "uq_star_awards_first_of_type",
        "star_awards",
        ["profile_id", "type_id"],
        unique=True,
        postgresql_where=sa.text("reason = 'first_of_type'"),
    )
    op.create_table(
        "votes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("spotting_id", sa.Uuid(), nullable=False),
        sa.Column("voter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "verdict",
            sa.Enum(
                "agree",
                "disagree",
                name="verdict",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("suggested_type_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "verdict = 'disagree' OR suggested_type_id IS NULL",
            name=op.f("ck_votes_suggestion_on_disagree"),
        ),
        sa.ForeignKeyConstraint(
            ["spotting_id"], ["spottings.id"], name=op.f("fk_votes_spotting_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["suggested_type_id"], ["formation_types.id"], name=op.f("fk_votes_suggested_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["voter_id"], ["profiles.id"], name=op.f("fk_votes_voter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_votes")),
        sa.UniqueConstraint("spotting_id", "voter_id", name=op.f("uq_votes_spotting_id_voter_id")),
    )
    op.create_index(op.f("ix_votes_voter_id"), "votes", ["voter_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_votes_voter_id"), table_name="votes")
    op.drop_table("votes")
    op.drop_index(
        "uq_star_awards_first_of_type",
        table_name="star_awards",
        postgresql_where=sa.text("reason = 'first_of_type'"),
    )
    op.drop_index(
        op.f("ix_star_awards_profile_id_created_at_id"),
        table_name="star_awards",
        postgresql_include=["reason", "amount"],
    )
    op.drop_table("star_awards")
    op.drop_index(op.f("ix_reference_photos_type_id"), table_name="reference_photos")
    op.drop_table("reference_photos")
    op.drop_index(
        "ix_outcome_notifications_unread",
        table_name="outcome_notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_outcome_notifications_profile_id_role_created_at_id"),
        table_name="outcome_notifications",
    )
    op.drop_index(
        op.f("ix_outcome_notifications_profile_id_created_at_id"),
        table_name="outcome_notifications",
    )
    op.drop_table("outcome_notifications")
    op.drop_index(op.f("ix_daily_features_spotting_id"), table_name="daily_features")
    op.drop_index(op.f("ix_daily_features_queue_position"), table_name="daily_features")
    op.drop_table("daily_features")
    op.drop_index(op.f("ix_content_reports_reporter_id"), table_name="content_reports")
    op.drop_index(op.f("ix_content_reports_reported_profile_id"), table_name="content_reports")
    op.drop_index(
        "ix_content_reports_open",
        table_name="content_reports",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_content_reports_created_at_id"), table_name="content_reports")
    op.drop_table("content_reports")
    op.drop_index(op.f("ix_spottings_user_id_type_id_taken_at_id"), table_name="spottings")
    op.drop_index(op.f("ix_spottings_user_id_type_id_state_taken_at_id"), table_name="spottings")
    op.drop_index(op.f("ix_spottings_user_id_taken_at_id"), table_name="spottings")
    op.drop_index(op.f("ix_spottings_user_id_state_taken_at_id"), table_name="spottings")
    op.drop_index(
        "ix_spottings_uploading",
        table_name="spottings",
        postgresql_where=sa.text("state = 'uploading'"),
    )
    op.drop_index(
        "ix_spottings_rendition_due",
        table_name="spottings",
        postgresql_where=sa.text("state <> 'uploading' AND display_key IS NULL"),
    )
    op.drop_index(
        "ix_spottings_feed",
        table_name="spottings",
        postgresql_where=sa.text("state = 'awaiting_votes'"),
    )
    op.drop_index(
        "ix_spottings_decision_due",
        table_name="spottings",
        postgresql_where=sa.text("state = 'awaiting_votes' AND agree_count + disagree_count = 5"),
    )
    op.drop_index(
        "ix_spottings_confirmed_any_type",
        table_name="spottings",
        postgresql_where=sa.text("state = 'confirmed'"),
    )
    op.drop_index(
        "ix_spottings_confirmed",
        table_name="spottings",
        postgresql_where=sa.text("state = 'confirmed'"),
    )
    op.drop_table("spottings")
    op.drop_index(
        op.f("ix_profile_blocks_blocker_id_created_at_blocked_id"), table_name="profile_blocks"
    )
    op.drop_index(op.f("ix_profile_blocks_blocked_id"), table_name="profile_blocks")
    op.drop_table("profile_blocks")
    op.drop_index(op.f("ix_data_exports_profile_id"), table_name="data_exports")
    op.drop_table("data_exports")
    op.drop_index(op.f("ix_banned_identities_profile_id"), table_name="banned_identities")
    op.drop_table("banned_identities")
    op.drop_index(op.f("ix_auth_sessions_profile_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_auth_identities_profile_id"), table_name="auth_identities")
    op.drop_table("auth_identities")
    op.drop_index(
        op.f("ix_profiles_deletion_requested_at"),
        table_name="profiles",
        postgresql_where=sa.text("deletion_requested_at NOTNULL"),
    )
    op.drop_index(
        op.f("ix_profiles_banned_at"),
        table_name="profiles",
        postgresql_where=sa.text("banned_at NOTNULL"),
    )
    op.drop_table("profiles")
    op.drop_table("pending_member_imports")
    op.drop_index(op.f("ix_curator_sessions_curator_id"), table_name="curator_sessions")
    op.drop_table("curator_sessions")
    op.drop_table("token_revocations")
    op.drop_table("society_members")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_media_deletions_due_at"), table_name="media_deletions")
    op.drop_table("media_deletions")
    op.drop_table("helper_questions")
    op.drop_table("formation_types")
    op.drop_table("curators")
    op.drop_index(op.f("ix_audit_log_entries_target_id"), table_name="audit_log_entries")
    op.drop_index(op.f("ix_audit_log_entries_created_at_id"), table_name="audit_log_entries")
    op.drop_table("audit_log_entries")
