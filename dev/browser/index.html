<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>Foreword</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./host.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module">
      import icon from '../../packages/app/assets/icon.svg';

      document.querySelector('link[rel=icon]').href = icon;
    </script>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
