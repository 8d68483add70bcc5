from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field

from stomme_server.schemas import RequestModel, ResponseModel, Timestamp
from stomme_server.shares.models import Role, Share


def to_timestamp(time: datetime) -> int:
    return int(time.timestamp() * 1000)


class ShareRequest(RequestModel):
    label: str = Field(
        max_length=200,
        # PostgreSQL's text type cannot store U+0000.
        pattern=r"^[^\x00]*$",
        description="The name in the member list. Ignored when an invitation is redeemed.",
    )


class IssuedToken(ResponseModel):
    home_id: UUID
    share_id: UUID = Field(description="The `id` in the member list.")
    token: str
    expires_at: Timestamp | None = Field(description="Set only for an invitation token.")


class MemberState(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"


class Member(ResponseModel):
    id: UUID
    label: str
    role: Role
    state: MemberState
    created_at: Timestamp
    joined_at: Timestamp | None = Field(description="Null while `state` is `invited`.")
    expires_at: Timestamp | None = Field(description="Null once `state` is `active`.")
    is_caller: bool

    @classmethod
    def from_share(cls, share: Share, caller: Share) -> Self:
        return cls(
            id=share.id,
            label=share.label,
            role=share.role,
            state=MemberState.ACTIVE if share.joined_at else MemberState.INVITED,
            created_at=to_timestamp(share.created_at),
            joined_at=to_timestamp(share.joined_at) if share.joined_at else None,
            expires_at=to_timestamp(share.expires_at) if share.expires_at else None,
            is_caller=share.id == caller.id,
        )


class MemberList(ResponseModel):
    members: list[Member] = Field(description="Oldest first, so the inviter is first.")
