<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Antragshilfe</string>
    <string name="title_activity_main">Antragshilfe</string>
    <string name="package_name">org.antragshilfe.app</string>
    <string name="custom_url_scheme">org.antragshilfe.app</string>
</resources>
