"""Schemathesis generates valid and invalid requests for each operation of openapi.json."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from pipkin.jobs import load_shipped_content
from tests.community.requests import create_post, create_reply, follow_user, list_values
from tests.support.server_process import SERVER_DIRECTORY

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "8"))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    checks.not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
async def existing_ids(user, create_user, session_factory, clock):
    """The path parameters that take a request past its 404."""
    await load_shipped_content(session_factory, now=clock.time)
    other_user = await create_user()
    prediction = await user.close_prediction(await user.open_prediction())
    post = await create_post(user, prediction_id=prediction["id"])
    await create_reply(other_user, post)
    await follow_user(user, other_user)
    return {
        "article_id": (await list_values(user, "/articles", "id"))[0],
        "lesson_id": (await list_values(user, "/lessons", "id"))[0],
        "post_id": post["id"],
        "prediction_id": prediction["id"],
        "profile_id": other_user.id,
    }


async def send_case(client, case):
    request = case.as_transport_kwargs(base_url=str(client.base_url))
    return await client.request(
        request["method"],
        request["url"],
        params=request["params"],
        json=request.get("json"),
        content=request.get("data"),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_responses_conform_to_the_schema(client, user, existing_ids, operation, data):
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    if not data.draw(st.booleans(), label="keep generated ids"):
        case.path_parameters = {
            name: existing_ids.get(name, value) for name, value in case.path_parameters.items()
        }

    for sender in (client, user):
        case.validate_response(await send_case(sender, case), checks=CHECKS)
