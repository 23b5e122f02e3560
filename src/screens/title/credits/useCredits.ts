import {useTranslation} from 'react-i18next';
import type {TitleDetails} from '@/services/api/generated/api';

export interface Credit {
  id: number;
  name: string;
  profilePath: string | null;
  /** The character, or the crew roles. */
  caption: string;
}

export function useCredits({
  cast,
  crew,
}: TitleDetails): Record<'cast' | 'crew', Credit[]> {
  const {t} = useTranslation('person');
  return {
    cast: cast.map(({character, ...person}) => ({
      ...person,
      caption: character || t('role.cast'),
    })),
    crew: crew.map(({roles, ...person}) => ({
      ...person,
      caption: roles.map(role => t(`role.${role}`)).join(', '),
    })),
  };
}
