from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    field: str | None
    detail: str
    retry_after_seconds: int | None


class ApiError(Exception):
    """A refused request. The app maps `code` to a sentence; `detail` is for developers."""

    status_code = 422
    retry_after_seconds: int | None = None

    def __init__(self, code: str, detail: str, field: str | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str) -> None:
        super().__init__("unauthorized", detail)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist or the caller may not read it; the response is the same for both."""

    status_code = 404

    def __init__(self, field: str, value: object) -> None:
        super().__init__("not_found", f"{field}={value} matches no record", field)


class ConflictError(ApiError):
    status_code = 409


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"rate limit {limit_name} exceeded")
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(ApiError):
    status_code = 503


class DependencyUnavailableError(UnavailableError):
    """PostgreSQL, Redis or the storage directory cannot be used at present."""

    CODE = "service_unavailable"
    retry_after_seconds = 5

    def __init__(self, setting_name: str) -> None:
        super().__init__(self.CODE, f"{setting_name} is unavailable; repeat the request")
