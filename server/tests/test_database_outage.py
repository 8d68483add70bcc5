import pytest
from fastapi.testclient import TestClient

from stomme_server.app import create_app
from tests.support.api import get_error
from tests.support.database import format_url
from tests.support.records import create_record
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def proxy(database_url, settings):
    with TcpProxy((database_url.host, database_url.port or 5432)) as proxy:
        host, port = proxy.server_address
        settings.database_url = format_url(database_url.set(host=host, port=port))
        yield proxy


@pytest.fixture
def client(proxy, settings):
    with TestClient(create_app(settings)) as client:
        yield client


def test_every_route_answers_503_during_an_outage(proxy, client, inviter):
    proxy.is_available = False

    responses = [
        client.get("/health"),
        client.post("/shares"),
        inviter.send_request("GET", "/shares"),
        inviter.revoke_share(inviter.share_id),
        inviter.pull_page(),
        inviter.push_records([]),
        inviter.upload_file(b"receipt"),
        inviter.download_file(b"receipt"),
        inviter.delete_home(),
    ]

    assert {get_error(response) for response in responses} == {(503, "database_unavailable")}


def test_server_recovers_without_a_restart(proxy, inviter):
    record = create_record()
    inviter.push_records([record])
    proxy.is_available = False
    assert inviter.pull_page().status_code == 503

    proxy.is_available = True

    assert inviter.pull_records() == [record]


def test_server_starts_during_an_outage(proxy, settings):
    proxy.is_available = False
    with TestClient(create_app(settings)) as client:
        assert client.get("/health").status_code == 503

        proxy.is_available = True

        assert client.get("/health").json() == {"status": "ok"}


def test_migrate_command_explains_an_outage(proxy, run_command):
    proxy.is_available = False

    with pytest.raises(SystemExit, match=r"Cannot use PostgreSQL at .* set DATABASE_URL"):
        run_command("migrate")
