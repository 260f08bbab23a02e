<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1B3A6B" />
    <title>CGPA Calculator</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1b3a6b;
        color: #fff;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>CGPA Calculator needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
