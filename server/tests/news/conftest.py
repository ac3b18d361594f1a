from datetime import timedelta

import pytest

from pipkin.core.clock import floor_to_minute
from pipkin.news.models import Article, EconomicEvent


@pytest.fixture
def insert_entity(session_factory):
    async def insert_and_get_id(entity):
        async with session_factory.begin() as session:
            session.add(entity)
        return str(entity.id)

    return insert_and_get_id


@pytest.fixture
def create_article(insert_entity, clock):
    """Insert an article and return its id. Keyword arguments set columns."""

    def insert_article(*, minutes_from_now=0, **values):
        published_at = clock.time + timedelta(minutes=minutes_from_now)
        defaults = {"title_en": "Title", "body_en": "Body", "source": "Pipkin"}
        return insert_entity(Article(**defaults | values, published_at=published_at))

    return insert_article


@pytest.fixture
def create_event(insert_entity, clock):
    """Insert an event on a whole minute and return its id. Keyword arguments set columns."""

    def insert_event(*, minutes_from_now, **values):
        at = floor_to_minute(clock.time) + timedelta(minutes=minutes_from_now)
        defaults = {"country": "US", "name_en": "Nonfarm payrolls", "importance": 3}
        return insert_entity(EconomicEvent(**defaults | values, at=at))

    return insert_event
