<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Signing in</title>
  <script>
    new BroadcastChannel('auth-callback').postMessage(location.href);
  </script>
</html>
