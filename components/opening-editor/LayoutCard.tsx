import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors } from '@/constants/theme';
import { formatStyle } from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

import { SectionBuilder } from './SectionBuilder';
import { StyleFields } from './StyleFields';

type Props = { form: OpeningForm; onScrollRequest: (y: number) => void };

/** The section builder for a composite, and the style of the only section for any other type. */
export function LayoutCard({ form, onScrollRequest }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'sections' });
  const { ref: fieldRef, onChange } = field;
  const { type, sections } = form.values;
  const [firstSection] = sections;
  const cardY = useRef(0);

  // react-hook-form focuses the first invalid field. These controls take no focus, so scroll.
  useImperativeHandle(fieldRef, () => ({ focus: () => onScrollRequest(cardY.current) }));

  if (!firstSection) return null;
  return (
    <View onLayout={({ nativeEvent }) => (cardY.current = nativeEvent.layout.y)}>
      {type === 'composite' ? (
        <SectionBuilder form={form} onChange={onChange} />
      ) : (
        <Card>
          <SectionHeading
            title={t('opening.style.title')}
            trailing={
              <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.shrink}>
                {formatStyle(t, firstSection)}
              </AppText>
            }
          />
          <StyleFields
            form={form}
            section={firstSection}
            onChange={(section) => onChange([section])}
          />
        </Card>
      )}
    </View>
  );
}
