import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from stomme_server.openapi import OPENAPI_PATH
from tests.support.api import Device

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The coverage phase would send 1,500 pushes, one per boundary value of a record field.
# test_record_format.py sends such values in batches instead.
PUSH_OPTIONS = {
    "include-name": "POST /homes/{id}/changes",
    "phases": {"coverage": {"enabled": False}},
}

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict({"operations": [PUSH_OPTIONS]})
)


@pytest.fixture
def shared_inviter(server):
    """Serves all generated requests of one operation."""
    return Device.create_home(server.client)


@schema.parametrize()
@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, server, shared_inviter):
    # A valid token and home id take the request past authorization, to the route's own code.
    inviter = Device.create_home(server.client) if case.method == "DELETE" else shared_inviter
    if case.path.startswith("/homes/"):
        case.path_parameters = {"id": inviter.home_id}

    case.call_and_validate(
        base_url=server.url, headers={"Authorization": f"Bearer {inviter.token}"}, checks=CHECKS
    )
