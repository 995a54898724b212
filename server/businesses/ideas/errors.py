from common.errors import ServiceUnavailableError


class ModelUnavailableError(ServiceUnavailableError):
    code = "ideas_unavailable"
    message = "The model server is unreachable or refused the request."


class ModelTimeoutError(ServiceUnavailableError):
    code = "ideas_timeout"
    message = "The model server did not answer before the timeout."


class InvalidReplyError(ServiceUnavailableError):
    code = "ideas_invalid_reply"
    message = "The model server's reply is malformed."
