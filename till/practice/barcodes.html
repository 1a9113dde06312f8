<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Barcodes to scan</title>
    <link rel="stylesheet" href="/till/barcodes.css" />
    <script type="module" src="/till/barcodes.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
