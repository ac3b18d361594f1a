"""Create news and school."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# A RETURN body binds its function names on creation. A string body would look them up in
# search_path, which is empty while pg_restore checks the constraints.
CREATE_TEXT_VALIDATOR = r"""
CREATE FUNCTION is_nonblank_json_string(value jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN jsonb_typeof(value) = 'string' AND value #>> '{}' ~ '\S'
"""

CREATE_LINES_VALIDATOR = """
CREATE FUNCTION are_lesson_lines_valid(lines jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN jsonb_typeof(lines) = 'array' AND lines <> '[]' AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(lines) AS line
    WHERE (
        line ->> 'speaker' IN ('teacher', 'student') AND is_nonblank_json_string(line -> 'text')
    ) IS NOT TRUE
)
"""

CREATE_QUESTIONS_VALIDATOR = """
CREATE FUNCTION are_lesson_questions_valid(questions jsonb) RETURNS boolean IMMUTABLE STRICT
RETURN jsonb_typeof(questions) = 'array' AND NOT EXISTS (
    SELECT FROM jsonb_array_elements(questions) AS question
    WHERE (
        is_nonblank_json_string(question -> 'prompt')
        AND is_nonblank_json_string(question -> 'explanation')
        AND jsonb_typeof(question -> 'choices') = 'array'
        AND jsonb_array_length(question -> 'choices') >= 2
        AND (
            SELECT bool_and(is_nonblank_json_string(choice))
            FROM jsonb_array_elements(question -> 'choices') AS choice
        )
        AND question -> 'correct_index' IN (
            SELECT to_jsonb(generate_series(0, jsonb_array_length(question -> 'choices') - 1))
        )
    ) IS NOT TRUE
)
"""

CREATE_PAIR_CODES_VALIDATOR = """
CREATE FUNCTION check_article_pair_codes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF array_ndims(NEW.pair_codes) > 1 OR cardinality(NEW.pair_codes) <> (
        SELECT count(*) FROM pairs WHERE code = ANY (NEW.pair_codes)
    ) THEN
        RAISE foreign_key_violation USING MESSAGE = format(
            'pair_codes must list distinct codes from the pairs table, got %s', NEW.pair_codes
        );
    END IF;
    RETURN NEW;
END
$$
"""

CREATE_PAIR_CODES_TRIGGER = """
CREATE TRIGGER check_pair_codes BEFORE INSERT OR UPDATE OF pair_codes ON articles
FOR EACH ROW EXECUTE FUNCTION check_article_pair_codes()
"""


def upgrade() -> None:
    create_articles()
    create_economic_events()
    create_lessons()
    op.create_table(
        "loaded_content_files",
        sa.Column("table_name", sa.Text(), primary_key=True),
        sa.Column("slug", sa.Text(), primary_key=True),
    )


def create_articles() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        *define_translated_text("title"),
        *define_translated_text("summary"),
        *define_translated_text("body"),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("pair_codes", postgresql.ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column(
            "published_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        require_translation("title"),
        require_translation("body"),
        sa.CheckConstraint(r"source ~ '\S'", name="source_not_blank"),
    )
    op.create_index(op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"])
    op.execute(CREATE_PAIR_CODES_VALIDATOR)
    op.execute(CREATE_PAIR_CODES_TRIGGER)


def create_economic_events() -> None:
    op.create_table(
        "economic_events",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("country", sa.Enum("JP", "US", "EU", "GB", "AU", name="country"), nullable=False),
        *define_translated_text("name"),
        sa.Column("importance", sa.Integer(), nullable=False),
        sa.Column("forecast", sa.Text()),
        sa.Column("previous", sa.Text()),
        sa.Column("actual", sa.Text()),
        sa.Column("notified_at", sa.DateTime(timezone=True)),
        require_translation("name"),
        sa.CheckConstraint("importance BETWEEN 1 AND 3", name="importance_range"),
    )


def create_lessons() -> None:
    op.execute(CREATE_TEXT_VALIDATOR)
    op.execute(CREATE_LINES_VALIDATOR)
    op.execute(CREATE_QUESTIONS_VALIDATOR)
    op.create_table(
        "lessons",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        *define_translated_text("title"),
        *define_translated_text("summary"),
        sa.Column("lines_en", postgresql.JSONB()),
        sa.Column("lines_ja", postgresql.JSONB()),
        sa.Column("questions_en", postgresql.JSONB()),
        sa.Column("questions_ja", postgresql.JSONB()),
        sa.Column(
            "practice",
            sa.Enum("trade", "calendar", "analysis", "goal", "go_real", name="lessonpractice"),
            nullable=False,
            server_default="trade",
        ),
        require_translation("title"),
        require_translation("lines"),
        sa.CheckConstraint(
            "are_lesson_lines_valid(lines_en) AND are_lesson_lines_valid(lines_ja)",
            name="lines_valid",
        ),
        sa.CheckConstraint(
            "are_lesson_questions_valid(questions_en) AND are_lesson_questions_valid(questions_ja)",
            name="questions_valid",
        ),
    )
    op.create_table(
        "lesson_reads",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "lesson_id",
            sa.Uuid(),
            sa.ForeignKey("lessons.id", ondelete="CASCADE"),
            primary_key=True,
        ),
    )


def define_translated_text(field: str) -> list[sa.schema.SchemaItem]:
    return [
        sa.Column(f"{field}_en", sa.Text()),
        sa.Column(f"{field}_ja", sa.Text()),
        sa.CheckConstraint(rf"{field}_en ~ '\S' AND {field}_ja ~ '\S'", name=f"{field}_not_blank"),
    ]


def require_translation(field: str) -> sa.CheckConstraint:
    return sa.CheckConstraint(f"num_nonnulls({field}_en, {field}_ja) > 0", name=f"{field}_required")
