import { z } from 'zod';

/** The `nextCursor` of the previous page, or null for the first page. */
export const cursorSchema = z.string().max(500).nullable().default(null);

/** A page may be short, or even empty, while `nextCursor` is not null. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
