from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api_user import read_error


def list_titles(page):
    return [article["title"] for article in page["items"]]


async def test_list_includes_the_whole_article(user, create_article):
    article_id = await create_article(summary_en="Summary", pair_codes=["USD/JPY", "EUR/JPY"])

    assert (await user.get_json("/articles"))["items"] == [
        {
            "id": article_id,
            "title": "Title",
            "summary": "Summary",
            "body": "Body",
            "source": "Pipkin",
            "pair_codes": ["USD/JPY", "EUR/JPY"],
            "published_at": "2027-01-06T00:41:18Z",
        }
    ]


async def test_article_follows_accept_language(user, create_article):
    article_id = await create_article(title_ja="見出し", body_ja="本文")
    user.headers["Accept-Language"] = "ja-JP"

    article = await user.get_json(f"/articles/{article_id}")

    assert (article["title"], article["body"]) == ("見出し", "本文")


async def test_english_only_article_is_shown_to_a_japanese_reader(user, create_article):
    await create_article(title_en="English only")
    user.headers["Accept-Language"] = "ja"

    assert list_titles(await user.get_json("/articles")) == ["English only"]


async def test_scheduled_article_is_listed_once_due(user, create_article, clock):
    await create_article(title_en="Scheduled", minutes_from_now=1)
    assert list_titles(await user.get_json("/articles")) == []

    clock.time += timedelta(minutes=1)

    assert list_titles(await user.get_json("/articles")) == ["Scheduled"]


async def test_scheduled_article_is_not_found_by_id(user, create_article):
    article_id = await create_article(minutes_from_now=1)

    assert read_error(await user.get(f"/articles/{article_id}")) == (404, "article_not_found")


async def test_new_article_does_not_shift_the_next_page(user, create_article):
    for age in range(1, 23):
        await create_article(title_en=f"{age} minutes old", minutes_from_now=-age)
    first_page = await user.get_json("/articles")
    await create_article()

    second_page = await user.get_json("/articles", cursor=first_page["next_cursor"])

    assert list_titles(second_page) == ["21 minutes old", "22 minutes old"]
    assert second_page["next_cursor"] is None


async def test_articles_with_equal_times_are_each_listed_once(user, create_article):
    article_ids = [await create_article() for _ in range(25)]

    first_page = await user.get_json("/articles")
    second_page = await user.get_json("/articles", cursor=first_page["next_cursor"])

    listed_ids = [article["id"] for article in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(article_ids, reverse=True)


@pytest.mark.parametrize(
    "cursor",
    [
        "",
        "42",
        "\x00_\x00",
        "2027-01-06T00:41:18.000000Z_not-a-uuid",
        "2027-13-06T00:41:18.000000Z_00000000-0000-0000-0000-000000000000",
    ],
)
async def test_malformed_cursor_is_refused(user, cursor):
    response = await user.get("/articles", params={"cursor": cursor})

    assert (response.status_code, response.json()["field"]) == (422, "cursor")


async def test_cursor_with_the_earliest_time_gives_an_empty_page(user, create_article):
    await create_article()

    page = await user.get_json("/articles", cursor=f"0001-01-01T00:00:00.000000Z_{uuid4()}")

    assert page == {"items": [], "next_cursor": None}
