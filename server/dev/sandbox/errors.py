from typing import Any


class ProcessorError(Exception):
    """An error response in the processor's format."""

    def __init__(
        self,
        message: str,
        *,
        status_code: int = 400,
        error_type: str = "invalid_request_error",
        **details: Any,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = {"error": {"type": error_type, "message": message, **details}}
