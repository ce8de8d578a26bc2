<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waylist preview</title>
    <link rel="icon" href="/images/favicon.svg" />
    <link rel="stylesheet" href="./styles/page.css" />
  </head>
  <body>
    <!-- The frame gives the app a window of the phone's size. Its script also renders the panel. -->
    <main class="phone-slot">
      <div class="phone"><iframe title="Phone" src="./phone.html"></iframe></div>
    </main>
    <aside id="panel" aria-label="Simulated device"></aside>
  </body>
</html>
