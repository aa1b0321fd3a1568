<!doctype html>
<!-- The browser tests seed the preview's storage from this page, before they load the app. -->
<title>Blank</title>
<link rel="icon" href="data:," />
