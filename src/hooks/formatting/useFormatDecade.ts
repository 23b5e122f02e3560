import {useTranslation} from 'react-i18next';

/** "Anos 80" is the usual form, but "anos 20" would be ambiguous. */
const ABBREVIATED_DECADES = {first: 1930, last: 1990};

export function useFormatDecade(): (decade: number) => string {
  const {t} = useTranslation('browse');
  return decade => {
    const isAbbreviated =
      decade >= ABBREVIATED_DECADES.first && decade <= ABBREVIATED_DECADES.last;
    return t('decade', {decade: isAbbreviated ? decade % 100 : decade});
  };
}
