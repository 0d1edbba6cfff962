<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/src/logo.svg" />
    <title>Job Scouting back office</title>
  </head>
  <body>
    <div id="root"><p class="empty">Loading…</p></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
