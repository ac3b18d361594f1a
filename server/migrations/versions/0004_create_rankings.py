"""Create rankings."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    ranking_kind = sa.Enum("weekly", "assets", name="rankingkind")
    op.create_table(
        "ranking_snapshots",
        sa.Column("kind", ranking_kind, nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ranked_user_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("kind", name=op.f("pk_ranking_snapshots")),
    )
    op.create_table(
        "ranking_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", ranking_kind, nullable=False),
        sa.Column("rank", sa.Integer(), nullable=True),
        sa.Column("amount_jpy", sa.BigInteger(), nullable=True),
        sa.Column("is_listed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_ranking_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_ranking_entries")),
        postgresql_with={"fillfactor": 45},
    )
    op.create_index(
        "ix_ranking_entries_listed",
        "ranking_entries",
        ["kind"],
        postgresql_where=sa.text("is_listed"),
    )
