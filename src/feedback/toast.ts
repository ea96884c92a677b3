import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error';

export function showToast(tone: ToastTone, title: string, body: string): void {
  Toast.show({ type: tone, text1: title, text2: body });
}

export function hideToast(): void {
  Toast.hide();
}
