import pytest
from fastapi.testclient import TestClient

from stomme_server.app import create_app

ORIGIN = "http://localhost:8081"
PREFLIGHT_HEADERS = {
    "Origin": ORIGIN,
    "Access-Control-Request-Method": "DELETE",
    "Access-Control-Request-Headers": "Authorization",
}


@pytest.mark.parametrize(("cors_origins", "expected_status"), [([], 400), ([ORIGIN], 200)])
def test_only_a_configured_origin_passes_the_preflight(settings, cors_origins, expected_status):
    settings.cors_origins = cors_origins

    response = TestClient(create_app(settings)).options("/shares", headers=PREFLIGHT_HEADERS)

    assert response.status_code == expected_status
