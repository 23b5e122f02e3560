import {CloseCircleIcon} from '@solar-icons/react-native/bold/close-circle';
import {MagnifierIcon} from '@solar-icons/react-native/linear/magnifier';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useColors} from '@/styles/theme';
import {sizes} from '@/styles/tokens';
import {TextField, type TextFieldProps} from './TextField';
import {Touchable} from './Touchable';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <TextField
      icon={MagnifierIcon}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <Touchable
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}>
            <CloseCircleIcon size={20} color={colors.secondaryText} />
          </Touchable>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
