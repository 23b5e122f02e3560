import {BookIcon} from '@solar-icons/react-native/bold/book';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TitleProps} from '../TitleProps';
import {IconRow} from './IconRow';
import {SectionCard, TitleSection} from './TitleSection';

export function SourceMaterialSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  return (
    <TitleSection heading={t('sourceMaterial.heading')}>
      <SectionCard>
        {title.sourceMaterials.map(({name, authors}, index) => (
          <IconRow
            key={index}
            icon={BookIcon}
            iconColor="accent"
            heading={name}
            caption={authors.join(', ')}
          />
        ))}
      </SectionCard>
    </TitleSection>
  );
}
