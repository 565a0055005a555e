import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 5000;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

let latestContent: ToastContent | undefined;

export function showToast(content: ToastContent): void {
  latestContent = content;
  const isExtended = content.isError || content.action;
  Toast.show({
    props: content,
    visibilityTime: isExtended ? EXTENDED_DURATION_MS : DEFAULT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  latestContent = undefined;
  Toast.hide();
}

/** Hides the current toast only if it has an action. */
export function hideActionToast(): void {
  if (latestContent?.action) {
    hideToast();
  }
}

export function showSaveErrorToast(): void {
  showToast({ message: "Couldn't save, try again", isError: true });
}
