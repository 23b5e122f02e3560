import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../feedback/Sheet';
import type {DisplayedTrophy} from './displayedTrophy';
import {TrophyDetails} from './TrophyDetails';

const CONTENT_HEIGHT = 330;

interface TrophySheetControls {
  trophySheet: ReactNode;
  openTrophy(trophy: DisplayedTrophy): void;
}

export function useTrophySheet(): TrophySheetControls {
  const {t} = useTranslation('trophies');
  const [isOpen, setIsOpen] = useState(false);
  // The trophy outlasts `isOpen`, so that the sheet is not blank while it closes.
  const [trophy, setTrophy] = useState<DisplayedTrophy>();
  return {
    trophySheet: (
      <Sheet
        isOpen={isOpen}
        heading={t('sheetHeading')}
        contentHeight={CONTENT_HEIGHT}
        onClose={() => setIsOpen(false)}>
        {trophy && <TrophyDetails trophy={trophy} />}
      </Sheet>
    ),
    openTrophy: selectedTrophy => {
      setTrophy(selectedTrophy);
      setIsOpen(true);
    },
  };
}
