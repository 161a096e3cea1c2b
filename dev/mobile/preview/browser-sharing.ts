import type { SharedFile, Sharing } from '@/services/sharing';

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
}

/** Downloads what a phone would hand to its share sheet. */
export const browserSharing: Sharing = {
  shareText: (content) => downloadFile({ name: 'gadeuk.txt', mimeType: 'text/plain', content }),
  shareFile: downloadFile,
};
