<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Matches lineBreakStrategyIOS="hangul-word". */
        word-break: keep-all;
      }
      /* iOS positions glyphs at subpixels, without hinting. */
      * {
        text-rendering: geometricPrecision;
      }
      /* Matches the selectionColor of the inputs. */
      ::selection {
        background: #ec5c3947;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /*
       * A covered screen keeps its layout on iOS. Without one, FlashList measures every row as
       * 0 points high and renders more and more of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* iOS draws no focus ring around a text input or a sheet's backdrop. */
      [role='dialog'] button:empty,
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
