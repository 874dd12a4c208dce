<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#FAF5E9</color>
    <color name="pen">#1F3F94</color>
    <color name="icon_ground">#1F3F94</color>
</resources>
