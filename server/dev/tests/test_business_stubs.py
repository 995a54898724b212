from businesses.ideas.prompt import build_messages, parse_ideas
from businesses.tests.factories import BusinessFactory

SUBSCRIPTION = {"expiresAt": "2099-01-01T00:00:00Z"}


def test_subscription_sets_pro_until(member, member_client):
    business = BusinessFactory(owner=member)

    member_client.put("/dev/billing/subscription", SUBSCRIPTION)

    business.refresh_from_db()
    assert business.is_pro


def test_subscription_needs_business(member_client):
    assert member_client.put("/dev/billing/subscription", SUBSCRIPTION).status_code == 404


def test_chat_completions_stub_gives_reply_that_ideas_accepts(guest_client):
    messages = build_messages(BusinessFactory(name="Corner Bakery"), "{x} " * 125)

    body = guest_client.post("/dev/ideas/v1/chat/completions", {"messages": messages}).json()

    ideas = parse_ideas(body["choices"][0]["message"]["content"])
    assert ideas[0].startswith("Today at Corner Bakery: {x}")
