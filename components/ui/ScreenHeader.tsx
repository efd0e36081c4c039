import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

type Props = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Shows a cross in place of the back chevron. */
  isForm?: boolean;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, isForm, trailing }: Props) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={t(isForm ? 'common.actions.close' : 'common.actions.back')}
        onPress={onBack}
      />
      <View style={layoutStyles.fill}>
        <AppText variant="heading" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </HeaderBar>
  );
}
