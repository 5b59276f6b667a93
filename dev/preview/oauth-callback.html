<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signing in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module">
      window.opener.postMessage({ oauthQuery: window.location.search }, window.location.origin);
    </script>
  </body>
</html>
