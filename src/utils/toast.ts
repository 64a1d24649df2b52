import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message: string, tone: 'error' | 'success' = 'error'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
