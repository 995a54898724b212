from django.urls import path

from moderation.views import blocks, reports, review

urlpatterns = [
    path("posts/<uuid:post_id>/report", reports.ReportPostView.as_view()),
    path("messages/<uuid:message_id>/report", reports.ReportMessageView.as_view()),
    path("users/<uuid:user_id>/report", reports.ReportUserView.as_view()),
    path("businesses/<uuid:business_id>/report", reports.ReportBusinessView.as_view()),
    path("posts/<uuid:post_id>/block", blocks.BlockPostView.as_view()),
    path("messages/<uuid:message_id>/block", blocks.BlockMessageView.as_view()),
    path("users/<uuid:user_id>/block", blocks.BlockUserView.as_view()),
    path("me/blocks", blocks.BlockListView.as_view()),
    path("me/blocks/<uuid:block_id>", blocks.BlockView.as_view()),
    path("moderation/reports", review.ReportListView.as_view()),
    path("moderation/reports/<uuid:report_id>/resolve", review.ResolveReportView.as_view()),
    path("moderation/actions", review.ActionListView.as_view()),
    path("moderation/evidence-photos/<uuid:photo_id>", review.EvidencePhotoView.as_view()),
]
