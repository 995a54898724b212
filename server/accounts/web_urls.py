from django.urls import path
from django.views.generic import TemplateView

from accounts.views import web

urlpatterns = [
    path("account/sign-in", web.start_web_sign_in, name="web-sign-in"),
    path("account/sign-in/failed", web.show_sign_in_failure, name="sign-in-failed"),
    path("account/delete", web.handle_account_deletion, name="delete-account"),
    path(
        "account/deleted",
        TemplateView.as_view(template_name="accounts/account_deleted.html"),
        name="account-deleted",
    ),
    # Precedes the admin's own URLs, to replace its password form.
    path("admin/login/", web.show_admin_sign_in),
]
