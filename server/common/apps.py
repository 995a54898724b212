import logging

from django.apps import AppConfig

from common.access_log import remove_query_string


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        # uvicorn logs HTTP requests to the first logger and socket handshakes to the second.
        for logger_name in ("uvicorn.access", "uvicorn.error"):
            logging.getLogger(logger_name).addFilter(remove_query_string)
