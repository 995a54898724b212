def test_config_reports_default_limits(guest_client):
    assert guest_client.get("/api/v1/config").json()["limits"] == {
        "postsPerHour": 10,
        "messagesPerMinute": 60,
        "ideasPerHour": 30,
        "maxCircleMembers": 1000,
        "maxPhotoBytes": 20 * 1024 * 1024,
    }
