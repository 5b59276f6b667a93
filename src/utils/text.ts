/** The length that text limits use, here and in the backend: code points after trimming. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}

/** Removes case and accents, for search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** `formatCount(1200, 'star')` is "1,200 stars". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}
