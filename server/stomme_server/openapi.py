import json

from stomme_server.app import create_app
from stomme_server.settings import PROJECT_DIRECTORY

OPENAPI_PATH = PROJECT_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_app().openapi(), indent=2) + "\n"
