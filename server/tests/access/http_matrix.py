"""The status that each role receives from each operation of openapi.yaml.

The columns are those of `ROLES`:
guest, non-member, member, removed member, owner, suspended user, moderator.

A path parameter `fooId` takes the id of `AccessScenario.foo`. `ids` names another attribute.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass, field

from accounts.services.sessions import start_session
from common.tests.images import create_image_upload
from posts.tests.requests import CENTER
from tests.access.openapi import OPERATIONS
from tests.access.scenario import ROLES


@dataclass(frozen=True)
class Row:
    operation_id: str
    statuses: tuple[int, ...]
    # The body, or the query of a GET. A function receives the scenario.
    data: dict | Callable = field(default_factory=dict)
    ids: dict[str, str] = field(default_factory=dict)

    def get_status(self, role):
        return self.statuses[ROLES.index(role)]

    def get_data(self, scenario):
        return self.data(scenario) if callable(self.data) else self.data

    def get_path_parameters(self, scenario):
        parameters = {}
        for name in re.findall(r"{(\w+)Id}", OPERATIONS[self.operation_id]["path"]):
            resource = getattr(scenario, self.ids.get(name, name))
            parameters[f"{name}Id"] = str(getattr(resource, "id", resource))
        return parameters


def allow_everyone(status):
    return (status,) * 7


def allow_accounts(status):
    return (401, status, status, status, status, status, status)


def allow_unsuspended_accounts(status):
    return (401, status, status, status, status, 403, status)


def allow_circle_writers(status):
    return (401, 404, status, 404, status, 403, 404)


def allow_circle_content_owner(status):
    return (401, 404, 403, 404, status, 403, 404)


def allow_public_content_owner(status):
    return (401, 403, 403, 403, status, 403, 403)


def allow_moderator(status):
    return (401, 403, 403, 403, 403, 403, status)


CIRCLE_CONTENT_READERS = (404, 404, 200, 404, 200, 200, 404)
CIRCLE_READERS = (401, 404, 200, 404, 200, 200, 404)

ALERT = {"post": "alert"}
EVENT = {"post": "event"}
PUBLIC = {"post": "public_post", "photo": "public_photo", "thread": "public_post"}
POST_THREAD = {"thread": "post"}
DIRECT = {"thread": "direct_thread", "message": "direct_message"}
PEER = {"user": "peer"}

REASON = {"reason": "spam"}
INVITE_CODE = {"inviteCode": "ZZZZ9999"}
NEW_POST = {"kind": "balloon", "text": "Hello", **CENTER}
NEW_CIRCLE = {"name": "Allotments", "radiusKm": 1, **CENTER, **INVITE_CODE}
NEW_BUSINESS = {
    "name": "Corner Bakery",
    "address": "12 Market Street",
    "countryCode": "ES",
    "timeZone": "Europe/Madrid",
    **CENTER,
}
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
SIGN_IN_QUERY = {"codeChallenge": CODE_VERIFIER, "redirectUri": "hereabouts://auth"}


def build_upload(scenario):
    return {"file": create_image_upload()}


def build_refresh_body(scenario):
    return {"refreshToken": start_session(user=scenario.peer).refresh_token}


def build_peer_body(scenario):
    return {"userId": scenario.peer.id}


def build_join_body(scenario):
    return {"inviteCode": scenario.circle.invite_code}


def build_circle_post_body(scenario):
    return {**NEW_POST, "circleId": scenario.circle.id}


def build_ideas_body(scenario):
    return {"draft": scenario.business.name}


def build_hide_body(scenario):
    return {"action": "hide", "targetType": "post", "targetId": scenario.post.id, **REASON}


ROWS = [
    Row("getHealth", allow_everyone(200)),
    Row("getConfig", allow_everyone(200)),
    Row("searchPlaces", allow_everyone(200), {"q": "market"}),
    Row("listRegions", allow_everyone(200)),
    # Accounts. An access token stands in for neither a sign-in code nor a consent state.
    Row("startGoogleSignIn", allow_everyone(302), SIGN_IN_QUERY),
    Row("completeGoogleConsent", allow_everyone(302), {"state": "unknown"}),
    Row("signIn", allow_everyone(400), {"code": "unknown", "codeVerifier": CODE_VERIFIER}),
    Row("refreshSession", allow_everyone(200), build_refresh_body),
    Row("signOut", allow_everyone(204), build_refresh_body),
    Row("getMe", allow_accounts(200)),
    Row("updateMe", allow_unsuspended_accounts(200), {"displayName": "Ana"}),
    Row("deleteMe", allow_accounts(204)),
    Row("getAvatar", allow_everyone(200)),
    Row("uploadAvatar", allow_unsuspended_accounts(200), build_upload),
    Row("removeAvatar", allow_unsuspended_accounts(200)),
    # Businesses
    Row("createBusiness", allow_unsuspended_accounts(201), NEW_BUSINESS),
    Row("getOwnBusiness", allow_accounts(200)),
    Row("getBusiness", allow_everyone(200)),
    Row("updateBusiness", allow_public_content_owner(200), {"name": "Corner Bakery"}),
    Row("getLogo", allow_everyone(200)),
    Row("uploadLogo", allow_public_content_owner(200), build_upload),
    Row("removeLogo", allow_public_content_owner(200)),
    Row("addBusinessHeart", allow_unsuspended_accounts(200)),
    Row("removeBusinessHeart", allow_unsuspended_accounts(200)),
    Row("listBusinessPosts", allow_everyone(200)),
    # The owner passes the Pro check, and then finds no language model configured.
    Row("generateIdeas", allow_public_content_owner(503), build_ideas_body),
    # Circles
    Row("listCircles", allow_accounts(200)),
    Row("createCircle", allow_unsuspended_accounts(201), NEW_CIRCLE),
    Row("joinCircle", (401, 200, 200, 403, 200, 403, 200), build_join_body),
    Row("getCircle", CIRCLE_READERS),
    Row("listCircleMembers", CIRCLE_READERS),
    Row("listCirclePosts", CIRCLE_READERS),
    Row("leaveCircle", (401, 404, 204, 404, 409, 403, 404)),
    Row("updateCircle", allow_circle_content_owner(200), {"name": "Allotments"}),
    Row("replaceCircleInviteCode", allow_circle_content_owner(200), INVITE_CODE),
    Row("transferCircle", allow_circle_content_owner(200), build_peer_body),
    Row("removeCircleMember", allow_circle_content_owner(204), ids=PEER),
    Row("deleteCircle", allow_circle_content_owner(204)),
    # Posts
    Row("getMap", allow_everyone(200), CENTER),
    Row("listNearbyPosts", allow_everyone(200), CENTER),
    Row("listOwnPosts", allow_accounts(200)),
    Row("createPost", allow_unsuspended_accounts(201), NEW_POST),
    Row("createPost", allow_circle_writers(201), build_circle_post_body),
    Row("getPost", CIRCLE_CONTENT_READERS),
    Row("getPost", allow_everyone(200), ids=PUBLIC),
    Row("updatePost", allow_circle_content_owner(200), {"text": "Edited"}),
    Row("updatePost", allow_public_content_owner(200), {"text": "Edited"}, PUBLIC),
    Row("deletePost", allow_circle_content_owner(204)),
    Row("deletePost", allow_public_content_owner(204), ids=PUBLIC),
    Row("duplicatePost", allow_circle_content_owner(201), ids={"post": "business_post"}),
    Row("endSeries", allow_circle_content_owner(200), ids=EVENT),
    Row("resolveAlert", allow_circle_content_owner(200), ids=ALERT),
    Row("renewAlert", allow_circle_content_owner(200), ids=ALERT),
    # Photos
    Row("getPhoto", CIRCLE_CONTENT_READERS),
    Row("getPhoto", allow_everyone(200), ids=PUBLIC),
    Row("getPhotoThumbnail", CIRCLE_CONTENT_READERS),
    Row("markPhotoSeen", allow_circle_writers(204)),
    Row("addPhoto", allow_circle_content_owner(201), build_upload),
    Row("updatePhoto", allow_circle_content_owner(200), {"altText": "A dog"}),
    Row("removePhoto", allow_circle_content_owner(204)),
    # Reactions
    Row("addPostHeart", allow_circle_writers(200)),
    Row("addPostHeart", allow_unsuspended_accounts(200), ids=PUBLIC),
    Row("removePostHeart", allow_circle_writers(200)),
    Row("castAlertVote", allow_circle_writers(200), {"vote": "seen"}, ALERT),
    Row("retractAlertVote", allow_circle_writers(200), ids=ALERT),
    Row("listSightings", CIRCLE_CONTENT_READERS, ids=ALERT),
    Row("removeSighting", allow_circle_content_owner(204), ids=ALERT),
    Row("setRsvp", allow_circle_writers(200), {"state": "going"}, EVENT),
    Row("removeRsvp", allow_circle_writers(200), ids=EVENT),
    # Threads
    Row("getThread", CIRCLE_CONTENT_READERS, ids=POST_THREAD),
    Row("getThread", (404, 404, 200, 404, 200, 404, 404), ids=DIRECT),
    Row("listMessages", CIRCLE_CONTENT_READERS, ids=POST_THREAD),
    Row("listMessages", allow_everyone(200), ids=PUBLIC),
    Row("listMessages", (404, 404, 200, 404, 200, 404, 404), ids=DIRECT),
    Row("markThreadRead", (401, 404, 204, 404, 204, 204, 404), {"sequence": 1}, POST_THREAD),
    Row("listDirectThreads", allow_accounts(200)),
    Row("getUnreadMessageCount", allow_accounts(200)),
    Row("openDirectThread", allow_unsuspended_accounts(201), build_peer_body),
    Row("acceptThreadRequest", (401, 404, 409, 404, 200, 403, 404), ids=DIRECT),
    Row("declineThreadRequest", (401, 404, 409, 404, 200, 403, 404), ids=DIRECT),
    # Inbox
    Row("listNotifications", allow_accounts(200)),
    Row("getUnreadNotificationCount", allow_accounts(200)),
    Row("markNotificationsRead", allow_accounts(204), {"until": "2027-01-01T00:00:00Z"}),
    Row("getNotificationPreferences", allow_accounts(200)),
    Row("updateNotificationPreferences", allow_unsuspended_accounts(200), {"reply": False}),
    # Reports and blocks. The owner's 400 refuses their own content.
    Row("reportPost", (401, 404, 204, 404, 400, 403, 404), REASON),
    Row("reportPost", (401, 204, 204, 204, 400, 403, 204), REASON, PUBLIC),
    Row("reportMessage", (401, 404, 204, 404, 400, 403, 404), REASON),
    Row("reportMessage", (401, 404, 400, 404, 204, 403, 404), REASON, DIRECT),
    Row("reportBusiness", (401, 204, 204, 204, 400, 403, 204), REASON),
    Row("reportUser", allow_unsuspended_accounts(204), REASON, PEER),
    Row("blockPostAuthor", (401, 404, 200, 404, 400, 403, 404)),
    Row("blockMessageSender", (401, 404, 200, 404, 400, 403, 404)),
    Row("blockUser", allow_unsuspended_accounts(200), ids=PEER),
    Row("listBlocks", allow_accounts(200)),
    Row("deleteBlock", (401, 404, 404, 404, 204, 403, 404)),
    # Moderation
    Row("listReports", allow_moderator(200)),
    Row("resolveReport", allow_moderator(200), {"action": "dismiss"}),
    Row("getEvidencePhoto", allow_moderator(200), ids={"photo": "evidence_photo"}),
    Row("listModerationActions", allow_moderator(200)),
    Row("moderateTarget", allow_moderator(204), build_hide_body),
]
