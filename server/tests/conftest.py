import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from stomme_server.__main__ import main
from stomme_server.app import create_app
from stomme_server.migrate import create_admin_engine
from stomme_server.settings import Settings
from tests.support.api import Device
from tests.support.database import create_temporary_database, format_url
from tests.support.server_process import ServerProcess


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def execute_sql(database_url):
    """Runs a statement outside the server, for state that the API cannot read or arrange."""
    engine = create_admin_engine(database_url).execution_options(isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield lambda statement, **parameters: connection.execute(text(statement), parameters)


@pytest.fixture(scope="session")
def app_client(database_url):
    with TestClient(create_app(Settings(database_url=format_url(database_url)))) as client:
        yield client


@pytest.fixture
def settings(app_client, database_url, tmp_path):
    """The in-process app's settings. A test can change them; the next one gets the defaults."""
    settings = Settings(
        _env_file=None,
        database_url=format_url(database_url),
        attachment_directory=tmp_path / "attachments",
        max_new_homes_per_address_per_day=1_000_000,
    )
    app_client.app_state["settings"] = settings
    return settings


@pytest.fixture
def client(app_client, settings):
    """The in-process app. Background tasks finish before a request returns."""
    return app_client


@pytest.fixture
def inviter(client):
    return Device.create_home(client)


@pytest.fixture
def member(inviter):
    return inviter.add_member()


@pytest.fixture
def stranger(client):
    """The inviter of another home."""
    return Device.create_home(client)


@pytest.fixture
def list_stored_files(settings):
    directory = settings.attachment_directory
    return lambda: [path for path in directory.rglob("*") if path.is_file()]


@pytest.fixture
def run_command(settings, monkeypatch):
    """Runs `python -m stomme_server` in process, with `settings`."""
    monkeypatch.setattr("stomme_server.__main__.Settings", lambda: settings)
    return lambda command: main([command])


@pytest.fixture(scope="session")
def server_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("server")


@pytest.fixture(scope="session")
def server(database_url, server_directory):
    with ServerProcess(database_url, server_directory) as server:
        yield server


@pytest.fixture(scope="session")
def second_server(database_url, server_directory):
    """Another worker on the database and attachment directory of `server`."""
    with ServerProcess(database_url, server_directory) as server:
        yield server
