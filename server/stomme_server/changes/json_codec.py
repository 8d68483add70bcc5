"""orjson is several times faster than json, but refuses unpaired surrogates. json handles those."""

import json
from collections.abc import Callable, Coroutine
from typing import Any

import orjson
from fastapi import Request, Response

from stomme_server.shares.auth import AuthenticateBeforeBodyRoute


def serialize_json(value: object) -> str:
    try:
        return orjson.dumps(value).decode()
    except orjson.JSONEncodeError:
        return json.dumps(value)


class OrjsonRequest(Request):
    async def json(self) -> Any:
        try:
            return orjson.loads(await self.body())
        except orjson.JSONDecodeError:
            return await super().json()


class OrjsonRoute(AuthenticateBeforeBodyRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_with_orjson(request: Request) -> Response:
            return await handle_request(OrjsonRequest(request.scope, request.receive))

        return handle_with_orjson
