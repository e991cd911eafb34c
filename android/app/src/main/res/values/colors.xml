<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand_navy">#002682</color>
</resources>
