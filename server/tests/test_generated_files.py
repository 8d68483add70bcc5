from alembic import command

from stomme_server.migrate import get_alembic_config
from stomme_server.openapi import OPENAPI_PATH, render_openapi
from stomme_server.settings import PROJECT_DIRECTORY, Settings


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is stale. Run `npm run generate:api`."


def test_migrations_create_the_schema_of_the_models(database_url):
    # Raises with the list of differences.
    command.check(get_alembic_config(database_url))


def test_example_environment_lists_every_setting_with_its_default(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    example = Settings(_env_file=PROJECT_DIRECTORY / ".env.example")
    example.attachment_directory = PROJECT_DIRECTORY / example.attachment_directory

    assert example.model_fields_set == set(Settings.model_fields)
    assert example.model_dump() == Settings(_env_file=None).model_dump()
