from django.urls import path

from dev.openid import views

urlpatterns = [
    path("authorize", views.authorize_login),
    path("token", views.issue_id_token),
    path("certs", views.list_certificates),
]
