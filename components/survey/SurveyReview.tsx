import { useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { Footer } from '@/components/ui/Footer';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { sizes } from '@/constants/theme';
import { checkSurvey } from '@/domain/survey/checkSurvey';
import type { Survey } from '@/domain/survey/survey';
import { useIsTablet } from '@/hooks/useIsTablet';

import { CheckSummary } from './CheckSummary';
import { FlaggedOpeningCard } from './FlaggedOpeningCard';
import { ReportActions } from './ReportActions';
import { SignatureCard } from './SignatureCard';

type Props = { survey: Survey; onOpenOpening: (openingId: string) => void; onSign: () => void };

export function SurveyReview({ survey, onOpenOpening, onSign }: Props) {
  const isTablet = useIsTablet();
  const { openings } = survey;
  const check = useMemo(() => checkSurvey(openings.map(({ opening }) => opening)), [openings]);
  const signatureCard = <SignatureCard survey={survey} onSign={onSign} />;

  return (
    <>
      <View style={styles.panes}>
        <FlatList
          data={check.flaggedOpenings}
          keyExtractor={({ opening }) => opening.id}
          renderItem={({ item }) => (
            <FlaggedOpeningCard {...item} onPress={() => onOpenOpening(item.opening.id)} />
          )}
          ListHeaderComponent={<CheckSummary check={check} openingCount={openings.length} />}
          ListFooterComponent={isTablet ? null : signatureCard}
          style={layoutStyles.fill}
          contentContainerStyle={layoutStyles.narrowContent}
        />
        {isTablet && (
          <ScrollView style={layoutStyles.fill} contentContainerStyle={layoutStyles.narrowContent}>
            {signatureCard}
          </ScrollView>
        )}
      </View>
      <Footer>
        <ReportActions survey={survey} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
});
