"""Client of the chat-completions protocol, as llama.cpp and Ollama serve it."""

import logging
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated, Any

import msgspec
import requests
from django.conf import settings

from businesses.ideas.errors import InvalidReplyError, ModelTimeoutError, ModelUnavailableError

logger = logging.getLogger(__name__)

# The app abandons a request after 10 s.
TIMEOUT_SECONDS = 8.0
MAX_COMPLETION_TOKENS = 1024
TEMPERATURE = 0.8


class Message(msgspec.Struct):
    content: str


class Choice(msgspec.Struct):
    message: Message
    finish_reason: str | None = None


class Completion(msgspec.Struct):
    choices: Annotated[list[Choice], msgspec.Meta(min_length=1)]


def request_completion(messages: list[dict[str, str]], response_format: dict[str, Any]) -> str:
    """Returns the content of the first choice."""
    payload = {
        "model": settings.IDEAS_MODEL,
        "messages": messages,
        "response_format": response_format,
        "max_tokens": MAX_COMPLETION_TOKENS,
        "temperature": TEMPERATURE,
    }
    try:
        choice = msgspec.json.decode(post_with_deadline(payload), type=Completion).choices[0]
    except (msgspec.DecodeError, UnicodeDecodeError) as error:
        raise InvalidReplyError("The reply is not a chat completion.") from error
    if choice.finish_reason == "length":
        raise InvalidReplyError(f"The reply is truncated at {MAX_COMPLETION_TOKENS} tokens.")
    return choice.message.content


def post_with_deadline(payload: dict[str, Any]) -> bytes:
    # The timeout of requests applies to each read, so it never ends a slowly streamed reply.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        return executor.submit(post_payload, payload).result(TIMEOUT_SECONDS)
    except (TimeoutError, requests.Timeout) as error:
        logger.warning("The model server did not answer in %s s.", TIMEOUT_SECONDS)
        raise ModelTimeoutError from error
    except requests.RequestException as error:
        logger.warning("The request to the model server failed: %s", error)
        raise ModelUnavailableError from error
    finally:
        executor.shutdown(wait=False)


def post_payload(payload: dict[str, Any]) -> bytes:
    api_key = settings.IDEAS_API_KEY
    response = requests.post(
        settings.IDEAS_API_URL,
        json=payload,
        headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
        timeout=TIMEOUT_SECONDS,
    )
    response.raise_for_status()
    return response.content
