from datetime import timedelta

from django.utils import timezone

from chat.models import Message
from posts.models import Photo, Post
from posts.tests.factories import PostFactory
from tests.multiprocess.waiting import wait_until


def get_sorted_ids(queryset):
    return sorted(str(row_id) for row_id in queryset.values_list("id", flat=True))


def assert_writes_stored_once(load, media_root):
    for writer in load.writers:
        photos = Photo.objects.filter(post__author=writer.user)
        assert get_sorted_ids(writer.user.posts) == sorted(writer.post_ids)
        assert get_sorted_ids(photos) == sorted(writer.photo_ids)
        assert all((media_root / photo.file).stat().st_size for photo in photos)
        assert all((media_root / photo.thumbnail).stat().st_size for photo in photos)
        messages = Message.objects.filter(sender=writer.user)
        assert get_sorted_ids(messages) == sorted(writer.message_ids)

    sequences = Message.objects.filter(thread_id=load.thread_id).values_list("sequence", flat=True)
    reply_count = Post.objects.get(id=load.thread_id).reply_count
    assert sorted(sequences) == list(range(1, reply_count + 1))


def wait_for_broadcast(socket, frame_type, trigger):
    """Calls `trigger` until `socket` receives a frame, since delivery is at most once."""

    def trigger_and_poll():
        trigger()
        return socket.poll_frame(frame_type)

    return wait_until(trigger_and_poll, f"a {frame_type} frame")


def create_due_post(position):
    """A scheduled post that the next run of the periodic job has to publish."""
    return PostFactory(scheduled=True, publish_at=timezone.now() - timedelta(seconds=1), **position)


def wait_for_publication(cluster, post):
    def is_published():
        # Celery 5.7 exits if Redis goes down while a job is running.
        cluster.start_stopped_processes()
        return Post.objects.filter(id=post.id, status="active").exists()

    wait_until(is_published, "beat and the worker to publish a scheduled post")
