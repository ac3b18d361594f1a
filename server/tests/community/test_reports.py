from tests.community.requests import block_user, create_post, report_post

OPEN_REPORTS_SQL = "SELECT reason FROM post_reports WHERE resolved_at IS NULL"


async def test_repeated_report_is_stored_once(user, create_user, execute_sql):
    post = await create_post(await create_user())

    await report_post(user, post, "scam")
    await report_post(user, post, "scam")

    assert await execute_sql(OPEN_REPORTS_SQL) == [("scam",)]


async def test_block_by_the_author_does_not_prevent_a_report(user, create_user, execute_sql):
    author = await create_user()
    post = await create_post(author)
    await block_user(author, user)

    await report_post(user, post, "harassment")

    assert await execute_sql(OPEN_REPORTS_SQL) == [("harassment",)]


async def test_unknown_reason_is_refused(user, create_user):
    post = await create_post(await create_user())

    response = await user.post(f"/posts/{post['id']}/report", json={"reason": "boring"})

    assert (response.status_code, response.json()["field"]) == (422, "reason")
