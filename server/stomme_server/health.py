from fastapi import APIRouter
from sqlalchemy import select

from stomme_server.database import SessionDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.homes.models import Home
from stomme_server.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: str


@router.get("/health", responses=describe_errors(ErrorCode.DATABASE_UNAVAILABLE))
async def get_health(session: SessionDependency) -> Health:
    """Succeeds when the database answers and has the server's tables."""
    await session.execute(select(Home.id).limit(1))
    return Health(status="ok")
