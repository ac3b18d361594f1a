"""The database refuses content that the API could not serve."""

import json

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.stand_ins import START_TIME

LINE = {"speaker": "teacher", "text": "Hello."}
QUESTION = {"prompt": "Which?", "choices": ["A", "B"], "correct_index": 1, "explanation": "B."}
VALID_ROWS = {
    "lessons": {"sort_order": 1, "title_en": "Title", "lines_en": json.dumps([LINE])},
    "articles": {"title_en": "Title", "body_en": "Body", "source": "Pipkin"},
    "economic_events": {"at": START_TIME, "country": "JP", "name_en": "Name", "importance": 3},
}


@pytest.fixture
def insert_row(execute_sql):
    """Insert a valid row into a table. Keyword arguments replace its values."""

    def insert_with_overrides(table, **overrides):
        values = VALID_ROWS[table] | overrides
        placeholders = ", ".join(f":{column}" for column in values)
        statement = f"INSERT INTO {table} ({', '.join(values)}) VALUES ({placeholders})"
        return execute_sql(statement, **values)

    return insert_with_overrides


def omit_key(mapping, omitted_key):
    return {key: value for key, value in mapping.items() if key != omitted_key}


async def test_minimal_lesson_is_served_with_defaults(user, insert_row):
    await insert_row("lessons")

    [lesson] = (await user.get_json("/lessons"))["items"]

    assert (lesson["summary"], lesson["questions"], lesson["practice"]) == (None, [], "trade")


@pytest.mark.parametrize(
    "lines",
    [
        None,
        LINE,
        [],
        ["Hello."],
        [[LINE]],
        [LINE, None],
        [LINE | {"speaker": "narrator"}],
        [LINE | {"text": " "}],
        [LINE | {"text": 5}],
        *([omit_key(LINE, key)] for key in LINE),
    ],
    ids=json.dumps,
)
async def test_malformed_lines_are_refused(insert_row, lines):
    with pytest.raises(DBAPIError, match="ck_lessons_lines_valid"):
        await insert_row("lessons", lines_ja=json.dumps(lines))


@pytest.mark.parametrize(
    "questions",
    [
        None,
        QUESTION,
        ["Which?"],
        [QUESTION | {"prompt": ""}],
        *([QUESTION | {"choices": choices}] for choices in ("AB", [], ["A", 2], ["A", ""])),
        [QUESTION | {"choices": ["A"], "correct_index": 0}],
        *([QUESTION | {"correct_index": index}] for index in (-1, 2, 0.5, "1", True, None)),
        *([QUESTION, omit_key(QUESTION, key)] for key in QUESTION),
    ],
    ids=json.dumps,
)
async def test_malformed_questions_are_refused(insert_row, questions):
    with pytest.raises(DBAPIError, match="ck_lessons_questions_valid"):
        await insert_row("lessons", questions_en=json.dumps(questions))


@pytest.mark.parametrize(
    "pair_codes",
    [["USD/CHF"], ["USD/JPY", "usd/jpy"], ["USD/JPY", "USD/JPY"], [None], [["USD/JPY"]]],
    ids=json.dumps,
)
async def test_invalid_pair_codes_are_refused(insert_row, pair_codes):
    with pytest.raises(DBAPIError, match="pair_codes must list distinct codes"):
        await insert_row("articles", pair_codes=pair_codes)


async def test_update_to_an_unknown_pair_is_refused(insert_row, execute_sql):
    await insert_row("articles")

    with pytest.raises(DBAPIError, match="pair_codes must list distinct codes"):
        await execute_sql("UPDATE articles SET pair_codes = '{USD/CHF}'")


@pytest.mark.parametrize(
    ("table", "column", "value", "expected_error"),
    [
        ("lessons", "title_en", None, "ck_lessons_title_required"),
        ("lessons", "title_ja", "", "ck_lessons_title_not_blank"),
        ("lessons", "lines_en", None, "ck_lessons_lines_required"),
        ("lessons", "practice", "timeline", "invalid input value for enum"),
        ("articles", "title_en", None, "ck_articles_title_required"),
        ("articles", "body_en", None, "ck_articles_body_required"),
        ("articles", "body_en", " \n", "ck_articles_body_not_blank"),
        ("articles", "source", "", "ck_articles_source_not_blank"),
        ("economic_events", "name_en", None, "ck_economic_events_name_required"),
        ("economic_events", "importance", 0, "ck_economic_events_importance_range"),
        ("economic_events", "importance", 4, "ck_economic_events_importance_range"),
        ("economic_events", "country", "Japan", "invalid input value for enum"),
    ],
)
async def test_invalid_column_value_is_refused(insert_row, table, column, value, expected_error):
    with pytest.raises(DBAPIError, match=expected_error):
        await insert_row(table, **{column: value})
