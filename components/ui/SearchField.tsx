import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color={colors.secondaryText}
            label={t('common.actions.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
