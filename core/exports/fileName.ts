/** A plan's name, less whatever a file system or a file URL would take as syntax. */
export function fileName(name: string, extension: string) {
  const plain = name.replace(/[\\/:*?"<>|#%.\s]+/g, ' ').trim();
  return `${plain || 'Trimmings'}.${extension}`;
}
