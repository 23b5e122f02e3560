import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '@/components/base/Chip';
import type {TrophyCategory} from '@/services/api/generated/api';

interface CategoryChipsProps {
  categories: TrophyCategory[];
  selectedCategory: TrophyCategory | undefined;
  onSelect(category: TrophyCategory | undefined): void;
}

export function CategoryChips({
  categories,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  const {t} = useTranslation('trophies');
  return (
    <ChipRow>
      {[undefined, ...categories].map(category => (
        <Chip
          key={category ?? 'all'}
          text={t(category ? `category.${category}` : 'allCategories')}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
