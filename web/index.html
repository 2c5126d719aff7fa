<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#9BDCF2" />
    <link rel="icon" href="../src/assets/icon.svg" />
    <title>Farm Data</title>
    <!-- React Navigation writes its viewport rule here, and not into an inline style that the policy refuses. -->
    <template id="__react-navigation-stack-mobile-chrome-viewport-fix"></template>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
