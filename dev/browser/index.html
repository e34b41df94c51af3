<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Snugpoint preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="simulator">
      <h1>Simulator</h1>
      <p>These controls act on the tool that was connected last.</p>
    </aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
