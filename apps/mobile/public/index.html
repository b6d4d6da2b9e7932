<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Dueday</title>
  </head>
  <body>
    <noscript>Dueday needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
