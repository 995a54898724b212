from django.urls import path

from accounts.views.avatars import AvatarFileView, OwnAvatarView
from accounts.views.me import MeView
from accounts.views.sign_in import (
    GoogleCallbackView,
    GoogleStartView,
    RefreshView,
    SignInView,
    SignOutView,
)

urlpatterns = [
    path("auth/google/start", GoogleStartView.as_view()),
    path("auth/google/callback", GoogleCallbackView.as_view(), name="google-callback"),
    path("auth/google", SignInView.as_view()),
    path("auth/refresh", RefreshView.as_view()),
    path("auth/logout", SignOutView.as_view()),
    path("me", MeView.as_view()),
    path("me/avatar", OwnAvatarView.as_view()),
    path("avatars/<uuid:avatar_id>.jpg", AvatarFileView.as_view()),
]
