from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from wendlog.schemas import ApiModel, Uuid


def _normalize_email(value: str) -> str:
    # Mail software decodes "=?...?=" in a header, which would change the recipient.
    if "=?" in value:
        raise ValueError('An e-mail address must not contain "=?"')
    address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[str, Field(max_length=320), AfterValidator(_normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class VerifyResponse(ApiModel):
    token: str
    user_id: Uuid
