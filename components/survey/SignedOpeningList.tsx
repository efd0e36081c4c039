import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, spacing } from '@/constants/theme';
import { describeHand } from '@/domain/drawing/describeOpening';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { formatColor } from '@/domain/variant/variantColor';

type Props = { openings: OpeningWithVariant[]; children: ReactNode };

/** The openings that the client is confirming, below `children`. */
export function SignedOpeningList({ openings, children }: Props) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={openings}
      keyExtractor={({ opening }) => opening.id}
      renderItem={({ item }) => <SignedOpening {...item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeading title={t('survey.signature.openingsHeading')} />
        </View>
      }
      keyboardShouldPersistTaps="handled"
      style={layoutStyles.fill}
      contentContainerStyle={layoutStyles.narrowContent}
    />
  );
}

// Memoized, because the list renders again for every point of a stroke.
const SignedOpening = memo(function SignedOpening({ opening, variant }: OpeningWithVariant) {
  const { t } = useTranslation();
  const size = formatSize(getFrameSize(opening));
  const details = [variant && formatColor(t, variant), describeHand(t, opening)];
  return (
    <Card>
      <Row gap={spacing.md}>
        <OpeningThumbnail opening={opening} width={60} height={54} />
        <View style={layoutStyles.fill}>
          <AppText variant="label">{formatOpeningTitle(opening)}</AppText>
          <AppText variant="subheading">
            {t('survey.signature.openingSize', { size, qty: opening.qty })}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ header: { gap: spacing.lg } });
