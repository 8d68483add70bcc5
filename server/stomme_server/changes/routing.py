from collections.abc import Callable, Coroutine
from typing import Any

import orjson
from fastapi import Request, Response

from stomme_server.shares.auth import AuthenticateBeforeBodyRoute


class OrjsonRequest(Request):
    async def json(self) -> Any:
        try:
            return orjson.loads(await self.body())
        except orjson.JSONDecodeError:
            # orjson refuses a whole batch for one unpaired surrogate. The standard parser accepts
            # it, so that validation rejects only that record.
            return await super().json()


class OrjsonRoute(AuthenticateBeforeBodyRoute):
    """Parses the body with orjson, which takes half the time of the standard parser."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_orjson(request: Request) -> Response:
            return await handle_request(OrjsonRequest(request.scope, request.receive))

        return handle_with_orjson
