<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#1C1B19</color>
    <color name="pen">#A9C1FF</color>
</resources>
