<?xml version="1.0" encoding="utf-8"?>
<!-- The privacy screen plugin covers the app with the drawable of this name. -->
<color xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/paper" />
