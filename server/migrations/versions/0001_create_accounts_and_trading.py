"""Create accounts and trading."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "login_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_login_codes")),
    )
    op.create_table(
        "pairs",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("unlock_level", sa.Integer(), nullable=False),
        sa.Column("pip_size", sa.Numeric(), nullable=False),
        sa.Column("quote_ccy", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_pairs")),
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("key_hash", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_key_hash_at"), "rate_limit_hits", ["key_hash", "at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("has_profile", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("suspended", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "pair_sentiments",
        sa.Column("pair_code", sa.Text(), nullable=False),
        sa.Column("user_count", sa.Integer(), nullable=False),
        sa.Column("up_percent", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pair_code"], ["pairs.code"], name=op.f("fk_pair_sentiments_pair_code")
        ),
        sa.PrimaryKeyConstraint("pair_code", name=op.f("pk_pair_sentiments")),
    )
    op.create_table(
        "price_ticks",
        sa.Column("pair_code", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("jpy_conversion_rate", sa.Numeric(), nullable=False),
        sa.CheckConstraint("price > 0", name=op.f("ck_price_ticks_price_positive")),
        sa.ForeignKeyConstraint(
            ["pair_code"], ["pairs.code"], name=op.f("fk_price_ticks_pair_code")
        ),
        sa.PrimaryKeyConstraint("pair_code", "at", name=op.f("pk_price_ticks")),
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("nickname_key", sa.Text(collation="C"), nullable=False),
        sa.Column("level", sa.Integer(), server_default="1", nullable=False),
        sa.Column("xp", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cash_jpy", sa.BigInteger(), server_default="1000000", nullable=False),
        sa.Column("stamina", sa.Integer(), server_default="10", nullable=False),
        sa.Column(
            "stamina_updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("goal_amount", sa.BigInteger(), nullable=True),
        sa.Column("goal_date", sa.Date(), nullable=True),
        sa.Column("goal_reached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(goal_amount IS NULL) = (goal_date IS NULL)", name=op.f("ck_profiles_goal_complete")
        ),
        sa.CheckConstraint("level >= 1 AND xp >= 0", name=op.f("ck_profiles_level_range")),
        sa.CheckConstraint("stamina BETWEEN 0 AND 10", name=op.f("ck_profiles_stamina_range")),
        sa.ForeignKeyConstraint(
            ["id"], ["users.id"], name=op.f("fk_profiles_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_profiles_nickname_key")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_user_sessions_last_used_at"), "user_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "balance_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_index", sa.Integer(), nullable=False),
        sa.Column("cash_before_jpy", sa.BigInteger(), nullable=False),
        sa.Column("cash_after_jpy", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_balance_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_index", name=op.f("pk_balance_resets")),
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "trade_settled",
                "reply",
                "like",
                "follow",
                "important_event",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_notification_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_notification_opt_outs")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "trade_settled",
                "reply",
                "like",
                "follow",
                "important_event",
                name="notificationkind",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_actor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "subject_id",
            "user_id",
            "kind",
            "actor_id",
            name=op.f("uq_notifications_subject_id_user_id_kind_actor_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "predictions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pair_code", sa.Text(), nullable=False),
        sa.Column("direction", sa.Enum("up", "down", name="direction"), nullable=False),
        sa.Column("lots", sa.Integer(), nullable=False),
        sa.Column("entry_price", sa.Numeric(), nullable=False),
        sa.Column("entry_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settles_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("margin_jpy", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "settled", "void", name="predictionstatus"),
            server_default="open",
            nullable=False,
        ),
        sa.Column("exit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("record_index", sa.Integer(), nullable=True),
        sa.Column("cash_after_jpy", sa.BigInteger(), nullable=True),
        sa.Column("result_seen", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("exit_price", sa.Numeric(), nullable=True),
        sa.Column("jpy_conversion_rate", sa.Numeric(), nullable=True),
        sa.Column("pips", sa.Numeric(), nullable=True),
        sa.Column("pnl_jpy", sa.BigInteger(), nullable=True),
        sa.Column("closed_early", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("xp_gained", sa.Integer(), nullable=True),
        sa.Column("level_before", sa.Integer(), nullable=True),
        sa.Column("level_after", sa.Integer(), nullable=True),
        sa.Column("xp_after", sa.Integer(), nullable=True),
        sa.Column("title_codes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.CheckConstraint(
            "(status = 'open') = (record_index IS NULL)",
            name=op.f("ck_predictions_ended_in_record"),
        ),
        sa.CheckConstraint(
            "(status = 'settled') = (pnl_jpy IS NOT NULL)",
            name=op.f("ck_predictions_settled_has_pnl"),
        ),
        sa.CheckConstraint("lots IN (1, 2, 5, 10)", name=op.f("ck_predictions_lots_allowed")),
        sa.ForeignKeyConstraint(
            ["pair_code"], ["pairs.code"], name=op.f("fk_predictions_pair_code")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_predictions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_predictions")),
        sa.UniqueConstraint(
            "user_id", "record_index", name=op.f("uq_predictions_user_id_record_index")
        ),
    )
    op.create_index(
        "ix_predictions_due",
        "predictions",
        ["settles_at", "entry_at"],
        unique=False,
        postgresql_where=sa.text("predictions.status = 'open'"),
    )
    op.create_index(
        "ix_predictions_open",
        "predictions",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("predictions.status = 'open'"),
    )
    op.create_index(
        "ix_predictions_settled",
        "predictions",
        ["exit_at"],
        unique=False,
        postgresql_include=["user_id", "pnl_jpy"],
        postgresql_where=sa.text("predictions.status = 'settled'"),
    )
    op.create_index(
        "ix_predictions_unseen",
        "predictions",
        ["user_id", "record_index"],
        unique=False,
        postgresql_where=sa.text("predictions.status <> 'open' AND NOT predictions.result_seen"),
    )
    op.create_index(
        op.f("ix_predictions_user_id_exit_at"),
        "predictions",
        ["user_id", "exit_at"],
        unique=False,
        postgresql_include=["pnl_jpy"],
        postgresql_where=sa.text("exit_at IS NOT NULL"),
    )
    op.create_table(
        "trade_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("entry_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("trade_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("win_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("loss_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("total_pnl_jpy", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("win_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("best_win_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("full_hour_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("pair_codes", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("total_pip_value_jpy", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("peak_cash_jpy", sa.BigInteger(), server_default="1000000", nullable=False),
        sa.Column("max_drawdown", sa.Double(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_trade_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_trade_records")),
    )
    op.create_table(
        "user_titles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title_code", sa.Text(), nullable=False),
        sa.Column(
            "earned_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_user_titles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "title_code", name=op.f("pk_user_titles")),
    )
    op.execute(
        """
        INSERT INTO pairs (code, unlock_level, pip_size, quote_ccy, sort_order) VALUES
            ('USD/JPY', 1, 0.01, 'JPY', 1),
            ('EUR/JPY', 1, 0.01, 'JPY', 2),
            ('GBP/JPY', 3, 0.01, 'JPY', 3),
            ('AUD/JPY', 3, 0.01, 'JPY', 4),
            ('EUR/USD', 5, 0.0001, 'USD', 5),
            ('GBP/USD', 8, 0.0001, 'USD', 6)
        """
    )
