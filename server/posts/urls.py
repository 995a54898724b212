from django.urls import include, path

from posts.views import alerts, events, lists, photos, posts

post_urlpatterns = [
    path("duplicate", posts.DuplicateView.as_view()),
    path("heart", posts.HeartView.as_view()),
    path("photos", photos.PostPhotoListView.as_view()),
    path("photos/<uuid:photo_id>", photos.PostPhotoView.as_view()),
    path("vote", alerts.VoteView.as_view()),
    path("resolve", alerts.ResolveView.as_view()),
    path("renew", alerts.RenewView.as_view()),
    path("sightings", alerts.SightingListView.as_view()),
    path("sightings/<uuid:sighting_id>", alerts.SightingView.as_view()),
    path("rsvp", events.RsvpView.as_view()),
    path("end-series", events.EndSeriesView.as_view()),
]

urlpatterns = [
    path("map", lists.MapView.as_view()),
    path("posts", posts.PostListView.as_view()),
    path("posts/<uuid:post_id>", posts.PostView.as_view()),
    path("posts/<uuid:post_id>/", include(post_urlpatterns)),
    path("photos/<uuid:photo_id>", photos.PhotoFileView.as_view()),
    path("photos/<uuid:photo_id>/thumbnail", photos.ThumbnailFileView.as_view()),
    path("photos/<uuid:photo_id>/view", photos.SeenPhotoView.as_view()),
    path("me/posts", lists.OwnPostListView.as_view()),
    path("businesses/<uuid:business_id>/posts", lists.BusinessPostListView.as_view()),
    path("circles/<uuid:circle_id>/posts", lists.CirclePostListView.as_view()),
]
