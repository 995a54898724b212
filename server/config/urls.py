from django.contrib import admin
from django.urls import URLPattern, URLResolver, include, path

from config.views import ClientConfigView, HealthView

api_urlpatterns: list[URLPattern | URLResolver] = [
    path("health", HealthView.as_view()),
    path("config", ClientConfigView.as_view()),
    path("", include("accounts.urls")),
    path("", include("geocoding.urls")),
    path("", include("businesses.urls")),
    path("", include("circles.urls")),
    path("", include("posts.urls")),
    path("", include("chat.urls")),
    path("", include("notifications.urls")),
    path("", include("moderation.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("", include("accounts.web_urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.exception_handler.handle_bad_request"
handler404 = "common.exception_handler.handle_not_found"
handler500 = "common.exception_handler.handle_server_error"
