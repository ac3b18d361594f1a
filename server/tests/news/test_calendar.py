import pytest

MINUTES_PER_DAY = 24 * 60


async def list_field(user, field):
    return [event[field] for event in (await user.get_json("/economic-events"))["items"]]


async def test_event_has_every_calendar_field(user, create_event):
    event_id = await create_event(minutes_from_now=19, forecast="160K", previous="142K")

    assert (await user.get_json("/economic-events"))["items"] == [
        {
            "id": event_id,
            "at": "2027-01-06T01:00:00Z",
            "country": "US",
            "currency": "USD",
            "name": "Nonfarm payrolls",
            "importance": 3,
            "forecast": "160K",
            "previous": "142K",
            "actual": None,
        }
    ]


async def test_calendar_runs_from_two_days_ago_to_a_week_ahead(user, create_event):
    await create_event(name_en="too late", minutes_from_now=7 * MINUTES_PER_DAY + 1)
    await create_event(name_en="last", minutes_from_now=7 * MINUTES_PER_DAY)
    await create_event(name_en="first", minutes_from_now=-2 * MINUTES_PER_DAY + 1)
    await create_event(name_en="too early", minutes_from_now=-2 * MINUTES_PER_DAY)

    assert await list_field(user, "name") == ["first", "last"]


async def test_each_country_has_its_currency(user, create_event):
    for index, country in enumerate(["JP", "US", "EU", "GB", "AU"]):
        await create_event(country=country, minutes_from_now=index)

    assert await list_field(user, "currency") == ["JPY", "USD", "EUR", "GBP", "AUD"]


@pytest.mark.parametrize(
    ("language", "name_en", "name_ja", "expected_name"),
    [
        ("en", "Retail sales", "小売売上高", "Retail sales"),
        ("ja", "Retail sales", "小売売上高", "小売売上高"),
        ("en", None, "小売売上高", "小売売上高"),
        ("ja", "Retail sales", None, "Retail sales"),
    ],
)
async def test_name_is_in_the_closest_available_language(
    user, create_event, language, name_en, name_ja, expected_name
):
    await create_event(minutes_from_now=0, name_en=name_en, name_ja=name_ja)
    user.headers["Accept-Language"] = language

    assert await list_field(user, "name") == [expected_name]
