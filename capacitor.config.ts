import type { CapacitorConfig } from '@capacitor/cli';

/** The oldest Chromium that runs the app. The web build is compiled for it. */
export const minWebViewVersion = 105;

const config: CapacitorConfig = {
  appId: 'org.antragshilfe.app',
  appName: 'Antragshilfe',
  webDir: 'dist',
  // Plugin calls carry answers, and debug builds would log them.
  loggingBehavior: 'none',
  zoomEnabled: true,
  // Huawei numbers its web view itself: 14 is Chromium 99, and 15 is Chromium 114.
  android: { minWebViewVersion, minHuaweiWebViewVersion: 15 },
  ios: { allowsLinkPreview: false },
  server: { errorPath: 'unsupported.html' },
  plugins: {
    SystemBars: { initialViewportFitValueHint: 'cover' },
    LocalNotifications: { smallIcon: 'ic_notification', iconColor: '#1f3f94' },
  },
};

export default config;
