from collections import deque

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pipkin.core.error_handlers import render_api_error
from pipkin.core.errors import ApiError

MAX_BODY_BYTES = 64 * 1024


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "request_entity_too_large"

    def __init__(self) -> None:
        super().__init__(f"The request body exceeds {MAX_BODY_BYTES} bytes.")


class BodyLimitMiddleware:
    """Buffers the body before routing, so the limit also holds for routes that do not read it.

    It answers with an `ErrorResponse`; FastAPI's `max_body_size` answers in plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        messages: deque[Message] = deque()
        byte_count = 0
        has_more_body = scope["type"] == "http"
        while has_more_body:
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                await render_api_error(BodyTooLargeError())(scope, receive, send)
                return
            messages.append(message)
            has_more_body = message.get("more_body", False)

        async def receive_buffered_message() -> Message:
            return messages.popleft() if messages else await receive()

        await self.app(scope, receive_buffered_message, send)
