from django.urls import path

from notifications import views

urlpatterns = [
    path("me/notifications", views.NotificationListView.as_view()),
    path("me/notifications/unread-count", views.UnreadNotificationCountView.as_view()),
    path("me/notifications/read", views.NotificationsReadView.as_view()),
    path("me/notification-preferences", views.NotificationPreferencesView.as_view()),
]
