"""Runs the SQL blocks of docs/operating.md, each identified by its heading."""

import re
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import pytest

from pipkin.jobs import load_shipped_content
from tests.support.api_user import read_error, read_json

DOCUMENT = (Path(__file__).parents[3] / "docs" / "operating.md").read_text(encoding="utf-8")
SECTION_PATTERN = re.compile(r"^### (.+?)$.*?^```sql$(.+?)^```$", re.MULTILINE | re.DOTALL)
STATEMENTS_BY_HEADING = dict(SECTION_PATTERN.findall(DOCUMENT))
ID_PLACEHOLDER = re.compile(r"'[A-Z]+_ID'")


@pytest.fixture
def run_statement(execute_sql):
    """Run the statement under `heading`, with `row_id` for its id placeholder."""

    def run_documented_statement(heading, row_id=None):
        return execute_sql(ID_PLACEHOLDER.sub(f"'{row_id}'", STATEMENTS_BY_HEADING[heading]))

    return run_documented_statement


@pytest.fixture
async def shipped_content(session_factory, clock):
    await load_shipped_content(session_factory, now=clock.time)


@pytest.fixture
async def author(create_user):
    return await create_user("spammer")


@pytest.fixture
async def reported_post(user, author):
    post = await create_post(author, body="Double your money")
    await user.post(f"/posts/{post['id']}/report", json={"reason": "scam"})
    return post


async def create_post(user, **fields):
    return read_json(await user.post("/posts", json={"id": str(uuid4()), **fields}))


async def list_field(user, path, field):
    return [item[field] for item in (await user.get_json(path))["items"]]


def test_every_documented_statement_has_a_test():
    test_source = Path(__file__).read_text(encoding="utf-8")

    tested_headings = set(re.findall(r'await run_statement\("(.+?)"', test_source))

    assert len(tested_headings) == DOCUMENT.count("```sql")


async def test_published_article_is_listed_at_once(create_user, run_statement, execute_sql, clock):
    await run_statement("Publish an article")
    # The default of `published_at` is the database's time.
    [(clock.time,)] = await execute_sql("SELECT now()")

    titles = await list_field(await create_user(), "/articles", "title")

    assert titles == ["A busy week for the yen"]


async def test_scheduled_article_appears_at_its_time(user, run_statement, clock):
    await run_statement("Schedule an article")
    assert await list_field(user, "/articles", "title") == []

    clock.time = datetime.fromisoformat("2027-01-07T22:00Z")

    assert await list_field(user, "/articles", "title") == ["今夜は米雇用統計"]


async def test_removed_article_is_not_found(user, run_statement, shipped_content):
    article, *_ = await run_statement("List articles")

    await run_statement("Remove an article", article.id)

    assert read_error(await user.get(f"/articles/{article.id}")) == (404, "article_not_found")


async def test_added_event_is_on_the_calendar(user, run_statement):
    await run_statement("Add an event")

    assert await list_field(user, "/economic-events", "at") == ["2027-01-08T13:30:00Z"]


async def test_actual_value_is_on_the_calendar(user, run_statement):
    await run_statement("Add an event")
    [event] = await run_statement("List events without an actual value")

    await run_statement("Enter the actual value", event.id)

    assert await list_field(user, "/economic-events", "actual") == ["187K"]


@pytest.mark.parametrize("language", ["en", "ja"])
async def test_added_english_lesson_is_shown_to_everyone(
    user, run_statement, shipped_content, language
):
    [row] = await run_statement("Add a lesson")
    user.headers["Accept-Language"] = language

    lesson = await user.get_json(f"/lessons/{row.id}")

    assert (lesson["order"], lesson["title"]) == (4, "Cross rates")
    assert lesson["lines"][1] == {"speaker": "teacher", "text": "Multiply them: 165 yen."}
    assert lesson["questions"][0]["choices"] == ["125", "180"]


async def test_reordered_lesson_has_a_new_number(user, run_statement, shipped_content):
    *_, last_lesson = await run_statement("List lessons")

    await run_statement("Reorder a lesson", last_lesson.id)

    assert (await user.get_json(f"/lessons/{last_lesson.id}"))["order"] == 2


async def test_read_lesson_can_be_removed(user, run_statement):
    [lesson] = await run_statement("Add a lesson")
    read_json(await user.put(f"/lessons/{lesson.id}/read"))

    await run_statement("Remove a lesson", lesson.id)

    assert await list_field(user, "/lessons", "id") == []


async def test_open_reports_are_grouped_by_post(create_user, run_statement, reported_post):
    second_reporter = await create_user()
    await second_reporter.post(f"/posts/{reported_post['id']}/report", json={"reason": "spam"})

    [report] = await run_statement("List open reports")

    assert (report.nickname, report.body) == ("spammer", "Double your money")
    assert (report.report_count, report.reasons) == (2, "scam, spam")


async def test_closed_reports_are_not_listed(run_statement, reported_post):
    [report] = await run_statement("List open reports")

    await run_statement("Close the reports of a post", report.post_id)

    assert await run_statement("List open reports") == []


async def test_hidden_post_leaves_the_timeline(create_user, run_statement, reported_post):
    reader = await create_user()
    assert await list_field(reader, "/posts?feed=all", "body") == ["Double your money"]

    await run_statement("Hide a post", reported_post["id"])

    assert await list_field(reader, "/posts?feed=all", "body") == []


async def test_hidden_reply_is_not_counted(user, author, run_statement):
    post = await create_post(user, body="Yen weakening?")
    reply = await create_post(author, body="Double your money", parent_id=post["id"])

    await run_statement("Hide a post", reply["id"])

    assert await list_field(user, "/posts?feed=all", "reply_count") == [0]


async def test_suspended_user_is_refused(author, run_statement, reported_post):
    [report] = await run_statement("List open reports")

    await run_statement("Suspend an account", report.user_id)

    assert read_error(await author.get("/account")) == (403, "account_suspended")


async def test_posts_of_a_suspended_user_leave_the_timeline(
    create_user, author, run_statement, reported_post
):
    await run_statement("Suspend an account", author.id)

    assert await list_field(await create_user(), "/posts?feed=all", "body") == []
