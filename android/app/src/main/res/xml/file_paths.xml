<?xml version="1.0" encoding="utf-8"?>
<paths>
    <cache-path name="shared" path="." />
    <!-- Where the camera app puts a photo for the Camera plugin. -->
    <external-files-path name="camera" path="Pictures" />
</paths>
