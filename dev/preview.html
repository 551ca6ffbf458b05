<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/preview.css" />
    <title>Carchi preview</title>
  </head>
  <body>
    <iframe src="/" title="Carchi" width="390" height="844"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="/preview/main.tsx"></script>
  </body>
</html>
