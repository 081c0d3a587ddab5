// Transforming a screen on first use would block a test for longer than the request timeout.
import 'screens/connect/ConnectScreen';
import 'screens/dashboard/DashboardScreen';
import 'screens/dashboard/layout/DashboardLayoutScreen';
import 'screens/dashboard/sensorDetail/SensorDetailScreen';
import 'screens/guides/GuideScreen';
import 'screens/guides/GuidesScreen';
import 'screens/guides/WiringDiagramScreen';
import 'screens/rules/RulesScreen';
import 'screens/rules/editor/RuleEditorScreen';
import 'screens/settings/SettingsScreen';
import 'screens/settings/about/AboutScreen';
import 'screens/settings/calibration/CalibrationScreen';
import 'screens/settings/copySetup/CopySetupScreen';
import 'screens/settings/device/DeviceScreen';
import 'screens/settings/firmware/FirmwareScreen';
import 'screens/settings/potMapping/PotMappingScreen';
import 'screens/webPage/WebPageScreen';
