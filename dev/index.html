<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Curvelift</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"><div id="root"></div></main>
    <aside id="mouse-help">
      On a picture, scroll to zoom and drag with the right button to pan.
    </aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
