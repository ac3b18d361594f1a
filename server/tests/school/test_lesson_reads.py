import asyncio
from uuid import UUID, uuid4

import pytest

from pipkin.school.service import get_lesson_metrics
from tests.support.api_user import read_error, read_json


async def mark_read(user, lesson):
    """Return the codes of the granted titles."""
    return read_json(await user.put(f"/lessons/{lesson['id']}/read"))["title_codes"]


async def list_read_lesson_numbers(user):
    lessons = (await user.get_json("/lessons"))["items"]
    return [lesson["order"] for lesson in lessons if lesson["is_read"]]


@pytest.mark.parametrize("language", ["en", "ja"])
async def test_read_mark_shows_in_both_languages(user, lessons, language):
    await mark_read(user, lessons[1])
    user.headers["Accept-Language"] = language

    assert await list_read_lesson_numbers(user) == [2]


async def test_read_mark_belongs_to_one_user(user, create_user, lessons):
    await mark_read(user, lessons[0])

    assert await list_read_lesson_numbers(await create_user()) == []


async def test_repeated_read_mark_grants_its_title_once(user, lessons):
    title_codes = [await mark_read(user, lessons[0]) for _ in range(2)]

    assert title_codes == [["first_lesson"], []]


async def test_titles_come_with_the_first_sixth_and_last_lesson(user, lessons):
    title_codes = {lesson["order"]: await mark_read(user, lesson) for lesson in lessons}

    assert {order: codes for order, codes in title_codes.items() if codes} == {
        1: ["first_lesson"],
        6: ["lessons_6"],
        12: ["graduate"],
    }


async def test_concurrent_read_marks_grant_every_title(user, lessons):
    results = await asyncio.gather(*(mark_read(user, lesson) for lesson in lessons))

    title_codes = sorted(code for codes in results for code in codes)
    assert title_codes == ["first_lesson", "graduate", "lessons_6"]


async def test_unknown_lesson_cannot_be_marked_read(user):
    assert read_error(await user.put(f"/lessons/{uuid4()}/read")) == (404, "lesson_not_found")


async def test_metrics_count_only_the_given_user(user, create_user, lessons, session_factory):
    other_user = await create_user()
    await mark_read(other_user, lessons[0])
    await mark_read(other_user, lessons[1])
    await mark_read(user, lessons[0])

    async with session_factory() as session:
        metrics = await get_lesson_metrics(session, user_id=UUID(user.id))

    assert metrics == {"read_lesson_count": 1, "lesson_count": 12}
