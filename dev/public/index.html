<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pipkin preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a switch's `thumbColor` also applies while it is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      /* A phone matches the weight of its Japanese fallback font to Inter's. A browser does not. */
      @font-face {
        font-family: Inter_600SemiBold;
        src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
        unicode-range: U+3000-9FFF, U+FF00-FFEF;
      }
      @font-face {
        font-family: Inter_700Bold;
        src: local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6');
        unicode-range: U+3000-9FFF, U+FF00-FFEF;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
