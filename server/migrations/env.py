from alembic import context

from stomme_server import app  # noqa: F401 (importing the app registers every model)
from stomme_server.database import Base
from stomme_server.migrate import create_admin_engine
from stomme_server.settings import Settings

url = context.config.attributes.get("url") or Settings().sqlalchemy_url

with create_admin_engine(url).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
