import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from channels.db import database_sync_to_async
from django.db import Error as DatabaseError

from common.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

# Fewer than the connection pool holds, so that busy sockets cannot starve HTTP requests.
DATABASE_THREAD_COUNT = 4

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

# By default Channels runs every socket's queries on one thread, where one lock wait stalls all.
executor = ThreadPoolExecutor(DATABASE_THREAD_COUNT, thread_name_prefix="socket-database")


async def run_database_call(
    function: Callable[ParametersT, ResultT], *args: ParametersT.args, **kwargs: ParametersT.kwargs
) -> ResultT:
    """Runs `function` in a thread, which holds a pooled connection only during the call."""
    call = database_sync_to_async(function, thread_sensitive=False, executor=executor)
    try:
        return await call(*args, **kwargs)
    except DatabaseError as error:
        logger.exception("The database operation failed.")
        raise ServiceUnavailableError("The database is unavailable.") from error
