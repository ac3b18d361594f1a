from pipkin.jobs import load_shipped_content
from tests.support.trading import complete_trade


async def get_titles_by_code(user):
    page = await user.get_json(f"/profiles/{user.id}/titles")
    return {title.pop("code"): title for title in page["items"]}


async def test_every_title_is_listed_in_catalog_order(user):
    catalog = (await user.get_json("/config"))["titles"]

    assert list(await get_titles_by_code(user)) == [title["code"] for title in catalog]


async def test_an_unearned_title_has_its_progress(user, market):
    await complete_trade(user, market, price_change="0.100")
    await complete_trade(user, market, price_change="0.100")

    titles = await get_titles_by_code(user)

    assert titles["win_streak_10"] == {"value": 2, "target": 10, "earned_at": None}


async def test_an_earned_title_keeps_its_date_and_stops_at_its_target(user, market):
    await complete_trade(user, market, price_change="0.100")
    await complete_trade(user, market, price_change="0.100")

    titles = await get_titles_by_code(user)

    assert titles["first_trade"] == {"value": 1, "target": 1, "earned_at": "2027-01-06T00:42:00Z"}


async def test_the_graduate_title_counts_read_lessons_out_of_all_lessons(
    user, session_factory, clock
):
    await load_shipped_content(session_factory, now=clock.time)
    lessons = (await user.get_json("/lessons"))["items"]
    await user.put(f"/lessons/{lessons[0]['id']}/read")

    titles = await get_titles_by_code(user)

    assert titles["graduate"] == {"value": 1, "target": 12, "earned_at": None}
