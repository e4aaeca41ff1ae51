<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Truepenny Ops</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    <!-- This path resolves whether or not the address ends in a slash. -->
    <script type="module" src="../ops/main.js"></script>
  </body>
</html>
