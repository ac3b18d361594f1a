from datetime import timedelta
from uuid import UUID

import pytest

from dev.demo.conversations import load_demo_conversations
from dev.demo.users import DemoUser
from pipkin.core.language import Language
from tests.community.requests import create_settled_prediction, list_all_items, list_values


@pytest.fixture(autouse=True)
async def demo_conversations(user, create_user, market, clock, session_factory):
    """The conversations, loaded when the only settled prediction is a win of the test login."""
    users = [DemoUser(UUID(user.id), "user1", Language.ENGLISH)]
    for index, language in enumerate([*Language] * 4):
        nickname = f"demo{index}"
        users.append(DemoUser(UUID((await create_user(nickname)).id), nickname, language))
    await create_settled_prediction(user, market)
    clock.time += timedelta(hours=12)
    async with session_factory.begin() as session:
        await load_demo_conversations(session, users=users, now=clock.time)


async def test_feed_is_in_chronological_order(user):
    timestamps = await list_values(user, "/posts", "created_at")

    assert len(timestamps) == 20
    assert timestamps == sorted(timestamps, reverse=True)


async def test_result_is_attached_only_to_matching_text(execute_sql):
    rows = await execute_sql("SELECT body FROM posts WHERE prediction_id IS NOT NULL")

    assert rows == [("Opened it, went for a walk, came back to this. Maybe I should walk more.",)]


async def test_inbox_of_the_test_login_reflects_its_activity(user):
    notifications = await list_all_items(user, "/notifications")

    assert {item["kind"] for item in notifications} >= {"trade_settled", "reply", "like"}
