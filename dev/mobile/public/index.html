<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Gadeuk preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Korean breaks between words, as lineBreakStrategyIOS does on an iPhone. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A phone has no scroll bars or focus rings. */
      * {
        scrollbar-width: none;
        outline: none;
      }
      /* react-native-web ignores thumbColor on a switch that is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
