import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useShowToast} from '../feedback/useShowToast';

/** Opens a URL outside the app. A phone with no browser gets an error toast. */
export function useOpenWebPage(): (url: string) => void {
  const {t} = useTranslation();
  const showToast = useShowToast();
  return url =>
    void Linking.openURL(url).catch(() =>
      showToast({tone: 'error', message: t('linkFailed')}),
    );
}
