<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Antragshilfe</title>
    <style>
      body {
        margin: 3em 1.5em;
        background: #faf5e9;
        color: #23211c;
        font: 1.1em/1.5 sans-serif;
      }
    </style>
  </head>
  <body>
    <h1>Antragshilfe</h1>
    <p>
      Die App kann nicht starten. Schließen Sie die App und öffnen Sie sie neu. Wenn das nicht hilft: Aktualisieren Sie
      auf Android „Android System WebView“ und „Chrome“ im Play Store, auf Huawei „Huawei WebView“ in der AppGallery.
      Ihre Entwürfe bleiben erhalten.
    </p>
    <p lang="en">
      The app cannot start. Close the app and open it again. If that does not help: on Android, update “Android System
      WebView” and “Chrome” in the Play Store, or on a Huawei phone “Huawei WebView” in the AppGallery. Your drafts are
      kept.
    </p>
  </body>
</html>
