import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 6000;
const MOST_SHOWN = 3;

export const useToasts = create(() => ({ toasts: [] }));

export function dismissToast(toast) {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function clearToasts() {
  useToasts.setState({ toasts: [] });
}

export function expireLater(toast) {
  const timer = setTimeout(() => dismissToast(toast), SHOWN_MS);
  return () => clearTimeout(timer);
}

/** Options: `tone`, `title`, `icon`, `onPress`. The same words replace their earlier toast. */
export function showToast(message, options = {}) {
  const key = [options.title, message].filter(Boolean).join('. ');
  const toast = { tone: 'info', ...options, message, key };
  AccessibilityInfo.announceForAccessibility(key);
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((other) => other.key !== key), toast].slice(-MOST_SHOWN),
  }));
}
