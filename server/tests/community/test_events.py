from tests.community.requests import (
    block_user,
    create_post,
    create_reply,
    create_settled_prediction,
    follow_user,
)


async def test_new_post_reaches_another_user(user, create_user, connect_socket):
    socket = await connect_socket(user)

    post = await create_post(await create_user(), pair_code="USD/JPY")

    event = await socket.receive_event("post.new")
    assert event == {"type": "post.new", "post": post, "is_following_author": False}


async def test_follower_is_told_that_they_follow_the_author(user, create_user, connect_socket):
    author = await create_user()
    await follow_user(user, author)
    socket = await connect_socket(user)

    await create_post(author)

    assert (await socket.receive_event("post.new"))["is_following_author"] is True


async def test_reply_event_has_the_parents_reply_count(user, create_user, connect_socket):
    socket = await connect_socket(user)

    reply = await create_reply(await create_user(), await create_post(user))

    event = await socket.receive_event("post.reply")
    assert event == {"type": "post.reply", "post": reply, "parent_reply_count": 1}


async def test_events_reach_neither_side_of_a_block(user, create_user, connect_socket):
    blocker, blocked_user = await create_user(), await create_user()
    socket = await connect_socket(user)
    parent = await create_post(await create_user())
    await socket.receive_event("post.new")
    await block_user(blocker, user)
    await block_user(user, blocked_user)

    for author in (blocker, blocked_user):
        await create_post(author, "blocked")
        await create_reply(author, parent, "blocked")
    await create_post(user, "visible")

    assert (await socket.receive_event("post.new", "post.reply"))["post"]["body"] == "visible"


async def test_retry_publishes_no_second_event(user, connect_socket):
    socket = await connect_socket(user)
    post = await create_post(user, "first")
    await socket.receive_event("post.new")

    await create_post(user, "first", id=post["id"])
    await create_post(user, "second")

    assert (await socket.receive_event("post.new"))["post"]["body"] == "second"


async def test_events_arrive_in_the_order_of_publication(user, create_user, connect_socket):
    socket = await connect_socket(user)

    await create_reply(await create_user(), await create_post(user))

    events = [await socket.receive_event("notify", "post.new", "post.reply") for _ in range(3)]
    assert [event["type"] for event in events] == ["post.new", "post.reply", "notify"]


async def test_post_with_the_longest_encoding_is_delivered(create_user, market, connect_socket):
    author = await create_user("📈" * 20)
    prediction = await create_settled_prediction(author, market)
    socket = await connect_socket(author)
    body = "📈" + "\x01" * 279

    await create_post(author, body, pair_code="USD/JPY", prediction_id=prediction["id"])

    assert (await socket.receive_event("post.new"))["post"]["body"] == body
