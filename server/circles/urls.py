from django.urls import path

from circles.views.circles import CircleListView, CircleView, InviteCodeView, TransferCircleView
from circles.views.members import (
    CircleMemberListView,
    CircleMemberView,
    JoinCircleView,
    LeaveCircleView,
)

urlpatterns = [
    path("circles", CircleListView.as_view()),
    path("circles/join", JoinCircleView.as_view()),
    path("circles/<uuid:circle_id>", CircleView.as_view()),
    path("circles/<uuid:circle_id>/invite-code", InviteCodeView.as_view()),
    path("circles/<uuid:circle_id>/leave", LeaveCircleView.as_view()),
    path("circles/<uuid:circle_id>/transfer", TransferCircleView.as_view()),
    path("circles/<uuid:circle_id>/members", CircleMemberListView.as_view()),
    path("circles/<uuid:circle_id>/members/<uuid:user_id>", CircleMemberView.as_view()),
]
