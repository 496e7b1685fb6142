<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Trimmings</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./preview/main.tsx"></script>
  </body>
</html>
