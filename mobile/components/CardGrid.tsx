import { RecyclingList, type RecyclingListProps } from './RecyclingList';

interface CardGridProps<Item> extends Omit<RecyclingListProps<Item>, 'renderItem' | 'variant' | 'gap'> {
  renderCard: RecyclingListProps<Item>['renderItem'];
}

export function CardGrid<Item extends object>({ renderCard, ...listProps }: CardGridProps<Item>) {
  return <RecyclingList {...listProps} variant="grid" renderItem={renderCard} />;
}
