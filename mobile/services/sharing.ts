export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
