from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import NonNegativeInt, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

PROJECT_DIRECTORY = Path(__file__).parent.parent
MEBIBYTE = 1024 * 1024


class Settings(BaseSettings):
    """Read from the environment and from `.env`. `.env.example` describes each value."""

    model_config = SettingsConfigDict(
        env_file=PROJECT_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "postgresql://postgres@127.0.0.1:5432/stomme"
    attachment_directory: Path = PROJECT_DIRECTORY / "var" / "attachments"
    cors_origins: list[str] = []

    max_records_per_home: PositiveInt = 100_000
    max_record_bytes_per_home: PositiveInt = 256 * MEBIBYTE
    max_files_per_home: PositiveInt = 20_000
    max_file_bytes_per_home: PositiveInt = 10_240 * MEBIBYTE
    max_members_per_home: PositiveInt = 20
    max_new_homes_per_address_per_day: PositiveInt = 20
    orphaned_file_retention_days: NonNegativeInt = 7

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
