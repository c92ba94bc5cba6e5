/** Opens a new tab. expo-linking would navigate the app's own tab away. */
export async function openUrl(url: string): Promise<void> {
  window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener,noreferrer');
}
