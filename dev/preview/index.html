<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Squadsheet preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe title="Squadsheet" src="./app.html"></iframe>
    <aside id="switches"></aside>
    <script type="module" src="./frame.tsx"></script>
  </body>
</html>
