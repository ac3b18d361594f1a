"""Text that is deleted or hidden, or whose author is blocked or suspended, reaches no reader."""

from types import SimpleNamespace

import pytest

from tests.community.requests import (
    block_user,
    create_post,
    create_reply,
    delete_post,
    follow_user,
    get_post,
    send_post,
)
from tests.support.api_user import read_error


@pytest.fixture(params=["deleted", "hidden", "blocked", "blocked_by", "suspended"])
async def removed(request, user, create_user, execute_sql):
    """A `post` and a reply with the text "removed", and the `paths` that showed them to `user`."""
    author = await create_user()
    await follow_user(user, author)
    own_post = await create_post(user)
    post = await create_post(author, "removed", pair_code="USD/JPY")
    reply = await create_reply(author, own_post, "removed")
    await create_reply(user, reply)
    paths = [
        "/posts?feed=all",
        "/posts?feed=following",
        "/posts?pair_code=USD/JPY",
        f"/posts?user_id={author.id}",
        f"/posts/{post['id']}",
        f"/posts/{reply['id']}",
        f"/posts/{own_post['id']}/replies",
        "/notifications",
    ]
    assert await list_paths_with_text(user, paths, "removed") == paths

    match request.param:
        case "deleted":
            await delete_post(author, post)
            await delete_post(author, reply)
        case "hidden":
            await execute_sql("UPDATE posts SET hidden = true WHERE user_id = :id", id=author.id)
        case "blocked":
            await block_user(user, author)
        case "blocked_by":
            await block_user(author, user)
        case "suspended":
            await execute_sql("UPDATE users SET suspended = true WHERE id = :id", id=author.id)
    return SimpleNamespace(post=post, paths=paths)


async def list_paths_with_text(user, paths, text):
    return [path for path in paths if text in str(await user.get_json(path))]


async def test_text_is_absent_from_every_route(user, removed):
    assert await list_paths_with_text(user, removed.paths, "removed") == []


async def test_placeholder_has_no_content_or_author(user, removed):
    post = await get_post(user, removed.post)

    assert post["is_deleted"] is True
    assert [post[field] for field in ("body", "author", "user_id", "pair_code")] == [None] * 4


async def test_post_cannot_be_liked(user, removed):
    response = await user.put(f"/posts/{removed.post['id']}/like")

    assert read_error(response) == (404, "post_not_found")


async def test_post_takes_no_reply(user, removed):
    response = await send_post(user, parent_id=removed.post["id"])

    assert read_error(response) == (404, "post_not_found")
