import { create } from 'zustand';

interface Toast {
  message: string;
  variant: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Briefly reports the result of an action that has no position of its own on the screen. */
export function showToast(message: string, variant: Toast['variant'] = 'success'): void {
  useToastStore.setState({ toast: { message, variant } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
