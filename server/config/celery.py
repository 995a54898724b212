import os
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("hereabouts")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()

# Every periodic job is idempotent, so a late or repeated run is harmless.
app.conf.beat_schedule = {
    "delete-old-notifications": {
        "task": "notifications.tasks.delete_old_notifications",
        "schedule": crontab(minute=41),
    },
    "delete-expired-reports": {
        "task": "moderation.tasks.delete_expired_reports",
        "schedule": crontab(minute=29),
    },
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(minute=17),
    },
    "publish-scheduled-posts": {
        "task": "posts.tasks.publish_scheduled_posts",
        "schedule": timedelta(seconds=2),
        # Runs that queued up while no worker ran are dropped, since one run catches up.
        "options": {"expires": 10},
    },
    "expire-posts": {"task": "posts.tasks.expire_posts", "schedule": timedelta(minutes=1)},
    "create-next-occurrences": {
        "task": "posts.tasks.create_next_occurrences",
        "schedule": timedelta(seconds=20),
    },
}
