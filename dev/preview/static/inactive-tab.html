<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Open in another tab</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/inter/index.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main class="notice">
      <h1>Open in another tab</h1>
      <p>
        A browser profile is one device, so the preview runs in one tab at a time. For a second
        device, use a private window.
      </p>
      <a href="/">Use this tab</a>
    </main>
  </body>
</html>
