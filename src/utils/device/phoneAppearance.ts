import { SystemBars, SystemBarsStyle } from '@capacitor/core';
import { Keyboard } from '@capacitor/keyboard';
import { PrivacyScreen } from '@capacitor/privacy-screen';
import { StatusBar, Style } from '@capacitor/status-bar';
import { platform } from './platform';

const darkMode = matchMedia('(prefers-color-scheme: dark)');

function paintSystemBars(): void {
  void StatusBar.setStyle({ style: darkMode.matches ? Style.Dark : Style.Light });
  if (platform !== 'android') return;
  void SystemBars.setStyle({ style: darkMode.matches ? SystemBarsStyle.Dark : SystemBarsStyle.Light });
  // Matters up to Android 14. Later versions show the page through the bar.
  void StatusBar.setBackgroundColor({
    color: getComputedStyle(document.documentElement).getPropertyValue('--paper').trim(),
  });
}

/** Android's web view scales text by itself. On iOS the system's text size shows only in its own fonts. */
function followDynamicType(): void {
  const usualSize = 17;
  const sample = document.body.appendChild(document.createElement('span'));
  sample.style.cssText = `font-size: ${usualSize}px; font: -apple-system-body`;
  const scale = parseFloat(getComputedStyle(sample).fontSize) / usualSize;
  sample.remove();
  document.documentElement.style.setProperty('--system-text-scale', String(scale));
}

export function startPhoneAppearance(): void {
  void PrivacyScreen.enable();
  paintSystemBars();
  darkMode.addEventListener('change', paintSystemBars);
  if (platform !== 'ios') return;
  followDynamicType();
  document.addEventListener('visibilitychange', followDynamicType);
  // The number pads have no key that closes them.
  void Keyboard.setAccessoryBarVisible({ isVisible: true });
}
