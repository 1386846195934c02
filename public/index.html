<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#262626" />
    <meta
      name="description"
      content="Tiempos de espera en los cruces hacia Estados Unidos, y si conviene cruzar ahora."
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #262626;
        color: #e8e8e8;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
    <script src="/register-worker.js" defer></script>
  </head>
  <body>
    <noscript>Activa JavaScript para ver los tiempos de espera.</noscript>
    <div id="root"></div>
  </body>
</html>
