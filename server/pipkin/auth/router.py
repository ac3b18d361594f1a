from fastapi import APIRouter, Request, Response

from pipkin.auth import login_codes, service
from pipkin.auth.dependencies import CurrentIdentity
from pipkin.auth.errors import IncorrectCodeError, MailUnavailableError
from pipkin.auth.mailer import Mailer
from pipkin.auth.rules import CODE_RESEND_INTERVAL
from pipkin.auth.schemas import (
    LoginCodeRequest,
    LoginCodeResponse,
    SessionResponse,
    VerificationRequest,
)
from pipkin.core.database import SessionFactory
from pipkin.core.dependencies import DatabaseSession, RequestLanguage, RequestTime
from pipkin.core.error_handlers import render_api_error

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
async def request_login_code(
    body: LoginCodeRequest, request: Request, language: RequestLanguage, now: RequestTime
) -> LoginCodeResponse:
    """E-mail a login code. The response is the same whether or not the account exists."""
    session_factory: SessionFactory = request.app.state.session_factory
    mailer: Mailer = request.app.state.mailer
    ip_address = request.client.host if request.client else "unknown"
    # The transaction ends first, so that a slow SMTP server holds no database connection.
    async with session_factory.begin() as session:
        code = await login_codes.issue_login_code(
            session, email=body.email, ip_address=ip_address, now=now
        )
    try:
        await mailer.send_login_code(email=body.email, code=code, language=language)
    except MailUnavailableError:
        async with session_factory.begin() as session:
            await login_codes.revoke_login_code(session, email=body.email, issued_at=now)
        raise
    return LoginCodeResponse(resend_after_seconds=CODE_RESEND_INTERVAL.seconds)


@router.post("/verify", response_model=SessionResponse)
async def verify_login_code(
    body: VerificationRequest, session: DatabaseSession, now: RequestTime
) -> SessionResponse | Response:
    try:
        await login_codes.consume_login_code(session, email=body.email, code=body.code, now=now)
    except IncorrectCodeError as error:
        # Raising would roll back the count of failed attempts.
        return render_api_error(error)
    return await service.create_user_session(session, email=body.email, now=now)


@router.post("/signout", status_code=204)
async def sign_out(identity: CurrentIdentity, session: DatabaseSession) -> None:
    await service.end_user_session(session, identity=identity)
