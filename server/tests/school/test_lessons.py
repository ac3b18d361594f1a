from uuid import uuid4

import pytest

from tests.support.api_user import read_error


async def test_lessons_are_numbered_in_course_order(lessons):
    assert [lesson["order"] for lesson in lessons] == list(range(1, 13))
    assert lessons[0]["title"] == "What is forex?"


async def test_list_holds_everything_that_the_lesson_route_returns(user, lessons):
    assert await user.get_json(f"/lessons/{lessons[2]['id']}") == lessons[2]


async def test_lesson_follows_accept_language(user, lessons):
    user.headers["Accept-Language"] = "ja"

    lesson = await user.get_json(f"/lessons/{lessons[0]['id']}")

    assert (lesson["title"], lesson["summary"]) == ("FXってなに？", "通貨と通貨を交換するしくみ")
    assert lesson["lines"][0]["text"].startswith("ホー先生、はじめまして。")
    assert lesson["questions"][0]["prompt"] == "「USD/JPY 150.000」の意味は？"


@pytest.mark.parametrize("language", ["en", "ja"])
async def test_shipped_lessons_have_12_to_20_lines_and_a_check(user, lessons, language):
    user.headers["Accept-Language"] = language

    localized_lessons = (await user.get_json("/lessons"))["items"]

    assert len(localized_lessons) == 12
    for lesson in localized_lessons:
        assert 12 <= len(lesson["lines"]) <= 20, lesson["title"]
        assert 2 <= len(lesson["questions"]) <= 3, lesson["title"]


async def test_unknown_lesson_is_not_found(user):
    assert read_error(await user.get(f"/lessons/{uuid4()}")) == (404, "lesson_not_found")
