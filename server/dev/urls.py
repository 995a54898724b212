from django.urls import include, path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.billing_view import SubscriptionView
from dev.ideas_view import ChatCompletionsView
from dev.token_view import LoginTokenView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/openid/", include("dev.openid.urls")),
    path("dev/test-token", LoginTokenView.as_view()),
    path("dev/billing/subscription", SubscriptionView.as_view()),
    path("dev/ideas/v1/chat/completions", ChatCompletionsView.as_view()),
]
