import logging

from flask import Blueprint, Response

from wendlog.api import Operation, create_json_response, parse_body
from wendlog.auth.accounts import delete_user, get_or_create_user_id
from wendlog.auth.codes import hash_email, redeem_code, store_code
from wendlog.auth.mail import MailDeliveryError, build_code_message
from wendlog.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from wendlog.auth.sessions import authenticate_request, create_session_token, delete_session
from wendlog.errors import ApiError
from wendlog.rate_limits import enforce_rate_limits, hash_client_address
from wendlog.services import get_services

blueprint = Blueprint("auth", __name__, template_folder="templates")
logger = logging.getLogger(__name__)


@blueprint.post("/auth/code")
@Operation(body=CodeRequest, error_statuses=(429,))
def request_code() -> Response:
    """Send a sign-in code to an e-mail address, whether or not it has an account."""
    services = get_services()
    secret_key, limits = services.secret_key, services.rate_limits
    email = parse_body(CodeRequest).email
    with services.engine.begin() as connection:
        enforce_rate_limits(connection, limits.codes_per_client, hash_client_address(secret_key))
        enforce_rate_limits(connection, limits.codes_per_email, hash_email(secret_key, email))

    code = services.generate_code(email)
    try:
        services.mailer.send_message(build_code_message(email, code))
    except MailDeliveryError as error:
        logger.error("Sending a sign-in code through SMTP_URL failed: %s", error)
        raise ApiError(503, "mail_unavailable", "The sign-in code could not be sent.") from error
    # Stored after sending, so that a failed delivery leaves the previous code valid.
    with services.engine.begin() as connection:
        store_code(connection, secret_key, email, code)
    return Response(status=204)


@blueprint.post("/auth/verify")
@Operation(body=VerifyRequest, response=VerifyResponse)
def verify_code() -> Response:
    """Exchange a sign-in code for a session token, creating the account if it is new."""
    services = get_services()
    body = parse_body(VerifyRequest)
    with services.engine.begin() as connection:
        is_redeemed = redeem_code(connection, services.secret_key, body.email, body.code)
    if not is_redeemed:
        raise ApiError(400, "invalid_code", "The code is wrong, used or expired.")

    with services.engine.begin() as connection:
        user_id = get_or_create_user_id(connection, body.email)
        token = create_session_token(connection, services.secret_key, user_id)
    return create_json_response(VerifyResponse(token=token, user_id=user_id))


@blueprint.post("/auth/sign-out")
@Operation(is_authenticated=True)
def sign_out() -> Response:
    """Revoke the session token."""
    session = authenticate_request()
    with get_services().engine.begin() as connection:
        delete_session(connection, session)
    return Response(status=204)


@blueprint.delete("/account")
@Operation(is_authenticated=True)
def delete_account() -> Response:
    """Erase the account with all its records and sessions."""
    services = get_services()
    session = authenticate_request()
    with services.engine.begin() as connection:
        delete_user(connection, services.secret_key, session.user_id)
    return Response(status=204)
