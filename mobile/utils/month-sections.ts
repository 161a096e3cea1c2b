import { getSeoulDate } from '@gadeuk/contracts/seoul-time';

export interface MonthSection<Item> {
  /** `YYYY-MM` in Seoul. */
  key: string;
  data: Item[];
}

/** The sections of a `SectionList`, newest month first. Items keep their order within a month. */
export function groupByMonth<Item>(
  items: Item[],
  getTime: (item: Item) => string,
): MonthSection<Item>[] {
  const sections = new Map<string, MonthSection<Item>>();
  for (const item of items) {
    const month = getSeoulDate(new Date(getTime(item))).slice(0, 7);
    const section = sections.get(month) ?? { key: month, data: [] };
    section.data.push(item);
    sections.set(month, section);
  }
  return [...sections.values()].sort((first, second) => second.key.localeCompare(first.key));
}
