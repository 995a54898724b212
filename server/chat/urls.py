from django.urls import path

from chat import views

urlpatterns = [
    path("threads", views.DirectThreadListView.as_view()),
    path("threads/unread-count", views.UnreadMessageCountView.as_view()),
    path("threads/<uuid:thread_id>", views.ThreadView.as_view()),
    path("threads/<uuid:thread_id>/messages", views.MessageListView.as_view()),
    path("threads/<uuid:thread_id>/read", views.ThreadReadView.as_view()),
    path("threads/<uuid:thread_id>/accept", views.AcceptRequestView.as_view()),
    path("threads/<uuid:thread_id>/decline", views.DeclineRequestView.as_view()),
]
