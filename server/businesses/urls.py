from django.urls import path

from businesses.views.hearts import BusinessHeartView
from businesses.views.ideas import IdeasView
from businesses.views.logos import LogoFileView, LogoView
from businesses.views.profile import BusinessListView, BusinessView, OwnBusinessView, RegionListView

urlpatterns = [
    path("businesses", BusinessListView.as_view()),
    path("businesses/<uuid:business_id>", BusinessView.as_view()),
    path("businesses/<uuid:business_id>/heart", BusinessHeartView.as_view()),
    path("businesses/<uuid:business_id>/logo", LogoView.as_view()),
    path("businesses/<uuid:business_id>/logos/<uuid:logo_id>.jpg", LogoFileView.as_view()),
    path("me/business", OwnBusinessView.as_view()),
    path("regions", RegionListView.as_view()),
    path("ideas", IdeasView.as_view()),
]
