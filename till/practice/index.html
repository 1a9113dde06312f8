<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Practice till</title>
    <link rel="stylesheet" href="/till/main.css" />
    <script type="module" src="/till/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
