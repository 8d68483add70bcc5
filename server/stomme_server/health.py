from fastapi import APIRouter
from sqlalchemy import select

from stomme_server.database import SessionDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: str


@router.get("/health", responses=describe_errors(ErrorCode.DATABASE_UNAVAILABLE))
async def get_health(session: SessionDependency) -> Health:
    """Succeeds when the database answers."""
    await session.execute(select(1))
    return Health(status="ok")
