<!doctype html>
<html lang="%LANG_ISO_CODE%" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fbf9f8;
      }
      #root {
        display: flex;
      }
      /* A focused field and its error scroll clear of a footer that overlaps the content. */
      input,
      textarea {
        scroll-margin-bottom: 96px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #110e14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>فعّل جافاسكريبت في المتصفح لتشغيل مرمر.</noscript>
    <div id="root"></div>
  </body>
</html>
