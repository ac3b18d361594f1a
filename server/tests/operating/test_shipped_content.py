import asyncio

import pytest

from pipkin.jobs import load_shipped_content
from tests.support.waiting import wait_until


@pytest.fixture
def load_content(session_factory, clock):
    return lambda: load_shipped_content(session_factory, now=clock.time)


async def list_titles(user, path):
    return [item["title"] for item in (await user.get_json(path))["items"]]


async def test_server_start_loads_the_content(user, live_server):
    titles = await wait_until(lambda: list_titles(user, "/lessons"))

    assert len(titles) == 12


async def test_concurrent_loads_insert_each_file_once(user, load_content):
    await asyncio.gather(*(load_content() for _ in range(4)))

    assert len(await list_titles(user, "/lessons")) == 12
    assert len(await list_titles(user, "/articles")) == 8


async def test_first_guide_is_listed_first(user, load_content):
    await load_content()

    titles = await list_titles(user, "/articles")

    assert titles[0] == "Why the yen listens to every word from the Bank of Japan"


@pytest.mark.parametrize("table", ["lessons", "articles"])
async def test_shipped_content_has_every_column_in_both_languages(load_content, execute_sql, table):
    await load_content()

    assert await execute_sql(f"SELECT bool_and({table} IS NOT NULL) FROM {table}") == [(True,)]


@pytest.mark.parametrize("table", ["lessons", "articles"])
async def test_reload_keeps_an_edit(user, load_content, execute_sql, table):
    await load_content()
    await execute_sql(f"UPDATE {table} SET title_en = 'Edited'")

    await load_content()

    assert set(await list_titles(user, f"/{table}")) == {"Edited"}


@pytest.mark.parametrize("table", ["lessons", "articles"])
async def test_reload_does_not_restore_deleted_rows(user, load_content, execute_sql, table):
    await load_content()
    await execute_sql(f"DELETE FROM {table}")

    await load_content()

    assert await list_titles(user, f"/{table}") == []
