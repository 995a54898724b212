import logging

import pytest


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_query_string_is_not_logged(logger_name, caplog):
    with caplog.at_level(logging.INFO, logger_name):
        logging.getLogger(logger_name).info("%s %s %d", "GET", "/posts?lat=40.4&lng=-3.7", 200)

    assert caplog.messages == ["GET /posts 200"]
