import logging


def remove_query_string(record: logging.LogRecord) -> bool:
    """Logging filter that cuts request paths at `?`: queries hold coordinates and sign-in codes."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
