import type {SharedFile} from '../standIns/FakeShare';

export function saveSharedFile({content, fileName}: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
