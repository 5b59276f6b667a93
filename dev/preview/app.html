<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Skyfolio</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" aria-hidden="true">Skyfolio</div>
    <div class="system-bar status-bar"></div>
    <div class="system-bar home-indicator"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
