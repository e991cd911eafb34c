<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's resource of this name, which omits the documents directory. -->
<paths>
    <files-path name="exports" path="exports/" />
    <cache-path name="cache" path="/" />
</paths>
