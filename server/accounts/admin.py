from django.contrib import admin
from django.contrib.auth.models import Group

# The role alone decides access, so groups have no effect.
admin.site.unregister(Group)
