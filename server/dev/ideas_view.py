import json

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from businesses.ideas.prompt import MAX_IDEA_LENGTH
from common.views import PublicView

SAMPLE_TEMPLATES = (
    "Today at {name}: {topic}.",
    "{topic}. Drop by {name} and say hello!",
    "Neighbours, a note from {name}. {topic}. {differentiator}",
)
DEFAULT_TOPIC = "Something new on the counter"


class ChatCompletionsView(PublicView):
    """Speaks the chat-completions protocol. It is not a model: it fills three fixed templates."""

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        messages = json.loads(request.body)["messages"]
        facts = json.loads(messages[-1]["content"])
        topic = facts["draft"].rstrip(".!") or DEFAULT_TOPIC
        ideas = [
            template.format(topic=topic, **facts)[:MAX_IDEA_LENGTH] for template in SAMPLE_TEMPLATES
        ]
        message = {"role": "assistant", "content": json.dumps({"ideas": ideas})}
        return Response(
            {
                "object": "chat.completion",
                "model": "sample-templates",
                "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
            }
        )
