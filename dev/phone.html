<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Waylist</title>
    <link rel="stylesheet" href="./styles/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
