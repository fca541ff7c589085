<!doctype html>
<html lang="zh-Hant-TW">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="light dark" />
        <title>%WEB_TITLE%</title>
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
        </style>
    </head>
    <body>
        <noscript>請開啟 JavaScript。 Turn on JavaScript to use the map.</noscript>
        <div id="root"></div>
    </body>
</html>
