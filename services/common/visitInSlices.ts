import { TimeSlice } from './timeSlice';

/** An `await` for each item would cost more than a visit. */
const ITEMS_PER_CHECK = 200;

/** A loop of short steps over a whole vault, which shares the JS thread with the interface. */
export async function visitInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  const timeSlice = new TimeSlice();
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    if (++itemCount % ITEMS_PER_CHECK === 0) await timeSlice.yieldIfExpired();
  }
}
