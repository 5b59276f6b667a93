<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Device set-up for tests</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./setup.ts"></script>
  </body>
</html>
