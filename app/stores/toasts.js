import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 6000;
const MOST_SHOWN = 3;

export const useToasts = create(() => ({ toasts: [], hosts: [] }));

/** Makes `id` the uppermost place for toasts, until the function that it returns is called. */
export function hostToasts(id) {
  useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((other) => other !== id) }));
}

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

export const toastError = ({ message }) => showToast(message, { tone: 'danger' });
