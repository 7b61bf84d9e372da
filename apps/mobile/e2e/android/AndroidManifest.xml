<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Detox and the test server both listen on the host without TLS. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
