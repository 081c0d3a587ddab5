<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Declaring the local network permission below targetSdk 37 forfeits its implicit grant. -->
    <uses-permission android:name="android.permission.INTERNET" />
    <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" />
    <uses-permission android:name="android.permission.ACCESS_WIFI_STATE" />

    <!-- ACCESS_WIFI_STATE would otherwise exclude devices that have only Ethernet. -->
    <uses-feature android:name="android.hardware.wifi" android:required="false" />

    <!--
      The kit speaks plain HTTP, and a network security configuration cannot name address ranges.
      The app is in English only, and a mirrored layout would reverse the LCD's cells.
    -->
    <application
      android:name=".MainApplication"
      android:label="@string/app_name"
      android:icon="@mipmap/ic_launcher"
      android:roundIcon="@mipmap/ic_launcher_round"
      android:allowBackup="false"
      android:fullBackupContent="false"
      android:dataExtractionRules="@xml/data_extraction_rules"
      android:theme="@style/AppTheme"
      android:usesCleartextTraffic="true"
      android:supportsRtl="false">

      <!-- The system WebView otherwise reports usage statistics to Google. -->
      <meta-data android:name="android.webkit.WebView.MetricsOptOut" android:value="true" />

      <activity
        android:name=".MainActivity"
        android:theme="@style/LaunchTheme"
        android:configChanges="keyboard|keyboardHidden|navigation|orientation|screenLayout|screenSize|smallestScreenSize|uiMode"
        android:launchMode="singleTask"
        android:windowSoftInputMode="adjustResize"
        android:exported="true">
        <intent-filter>
            <action android:name="android.intent.action.MAIN" />
            <category android:name="android.intent.category.LAUNCHER" />
        </intent-filter>
      </activity>
    </application>
</manifest>
