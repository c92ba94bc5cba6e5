import { getStringAsync, setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new Error('The clipboard rejected the write');
}

export function readClipboardText(): Promise<string> {
  return getStringAsync();
}
