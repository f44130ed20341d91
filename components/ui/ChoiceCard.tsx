import { ListRow, type ListRowProps } from './ListRow';

/** A standalone card for a vault or a choice. It shows a chevron unless it has `trailing` content. */
export function ChoiceCard(props: Omit<ListRowProps, 'isFirst' | 'isLast' | 'isLarge'>) {
  return (
    <ListRow
      isFirst
      isLast
      isLarge
      iconTone="accent"
      subtitleLineCount={0}
      hasChevron={!props.trailing}
      {...props}
    />
  );
}
