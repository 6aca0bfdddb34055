<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Tearoff</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Crect width='16' height='16' rx='4' fill='%237A5AF8'/%3E%3Crect x='3' y='6' width='10' height='4' rx='1' fill='white'/%3E%3C/svg%3E" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--background);
      }
      #root {
        display: flex;
      }
      /* A phone's multiline field grows with its text, and shows its focus by the caret alone. */
      textarea {
        field-sizing: content;
        outline: none;
      }
      /* As on a phone, a covered screen keeps its size. A list of rows that measure 0 draws them all. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
