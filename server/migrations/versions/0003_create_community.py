"""Create community."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["profiles.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["profiles.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(
            ["followee_id"],
            ["profiles.id"],
            name=op.f("fk_follows_followee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"],
            ["profiles.id"],
            name=op.f("fk_follows_follower_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_followee_id_sequence_number"),
        "follows",
        ["followee_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_follows_follower_id_sequence_number"),
        "follows",
        ["follower_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("pair_code", sa.Text(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("prediction_id", sa.Uuid(), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reply_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 1 AND 280", name=op.f("ck_posts_body_length")
        ),
        sa.ForeignKeyConstraint(["pair_code"], ["pairs.code"], name=op.f("fk_posts_pair_code")),
        sa.ForeignKeyConstraint(["parent_id"], ["posts.id"], name=op.f("fk_posts_parent_id")),
        sa.ForeignKeyConstraint(
            ["prediction_id"],
            ["predictions.id"],
            name=op.f("fk_posts_prediction_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_posts_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        op.f("ix_posts_pair_code_sequence_number"),
        "posts",
        ["pair_code", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL AND body IS NOT NULL AND NOT hidden"),
    )
    op.create_index(
        op.f("ix_posts_parent_id_sequence_number"),
        "posts",
        ["parent_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_posts_prediction_id"),
        "posts",
        ["prediction_id"],
        unique=False,
        postgresql_where=sa.text("prediction_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_posts_sequence_number"),
        "posts",
        ["sequence_number"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL AND body IS NOT NULL AND NOT hidden"),
    )
    op.create_index(op.f("ix_posts_user_id"), "posts", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_posts_user_id_sequence_number"),
        "posts",
        ["user_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("parent_id IS NULL AND body IS NOT NULL AND NOT hidden"),
    )
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(op.f("ix_likes_user_id"), "likes", ["user_id"], unique=False)
    op.create_table(
        "post_reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("spam", "harassment", "scam", "inappropriate", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["profiles.id"],
            name=op.f("fk_post_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_reports")),
        sa.UniqueConstraint(
            "post_id", "reporter_id", name=op.f("uq_post_reports_post_id_reporter_id")
        ),
    )
    op.create_index(
        op.f("ix_post_reports_reporter_id"), "post_reports", ["reporter_id"], unique=False
    )
    create_like_count_trigger()
    create_reply_count_trigger()


def create_like_count_trigger() -> None:
    op.execute("""
        CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'INSERT' THEN
                UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
            ELSE
                UPDATE posts SET like_count = like_count - 1 WHERE id = OLD.post_id;
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
        FOR EACH ROW EXECUTE FUNCTION update_like_count()
    """)


def create_reply_count_trigger() -> None:
    # OLD is NULL for an INSERT, and NEW is NULL for a DELETE.
    op.execute("""
        CREATE FUNCTION update_reply_count() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF OLD.parent_id IS NOT NULL AND OLD.body IS NOT NULL AND NOT OLD.hidden THEN
                UPDATE posts SET reply_count = reply_count - 1 WHERE id = OLD.parent_id;
            END IF;
            IF NEW.parent_id IS NOT NULL AND NEW.body IS NOT NULL AND NOT NEW.hidden THEN
                UPDATE posts SET reply_count = reply_count + 1 WHERE id = NEW.parent_id;
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER update_reply_count
        AFTER INSERT OR DELETE OR UPDATE OF parent_id, body, hidden ON posts
        FOR EACH ROW EXECUTE FUNCTION update_reply_count()
    """)
