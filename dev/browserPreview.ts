import type { SecureStorage } from '../src/services/SecureStorage';

/** expo-secure-store has no browser implementation. */
export const browserStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/**
 * Makes expo-camera's browser decoder load its WebAssembly from public/ instead of a CDN.
 * The `postinstall` script copies the file there.
 */
export async function configureBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` } });
}
