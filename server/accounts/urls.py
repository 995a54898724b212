from django.urls import path

from accounts.views.me import MeView

urlpatterns = [
    path("me", MeView.as_view()),
]
