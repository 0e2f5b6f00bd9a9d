<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="color-scheme" content="dark" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                background: #09090b;
                color: #e4e4e7;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* Inside the control, where no list or sheet clips it. */
            :where(:focus-visible) {
                outline: 2px solid #f5f5f5;
                outline-offset: -2px;
            }
        </style>
    </head>
    <body>
        <noscript
            >This messenger encrypts in your browser, so it needs
            JavaScript.</noscript
        >
        <div id="root"></div>
    </body>
</html>
