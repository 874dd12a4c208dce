import { registerPlugin } from '@capacitor/core';

interface SystemScreensPlugin {
  hasDictationPopup(): Promise<{ value: boolean }>;
  /** Lets the user choose a place, and copies the file at `uri` there. */
  saveAs(file: { uri: string; name: string; type: string }): Promise<{ saved: boolean }>;
}

/** The app's own plugin, on Android only: SystemScreensPlugin.java. */
export const SystemScreens = registerPlugin<SystemScreensPlugin>('SystemScreens');
