import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { SurveyReview } from '@/components/survey/SurveyReview';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSurvey } from '@/hooks/survey/useSurvey';

export function SurveyReviewScreen({ navigation, route }: MainScreenProps<'SurveyReview'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const query = useSurvey(projectId);

  return (
    <Screen
      hasFooter
      header={
        <ScreenHeader
          title={t('survey.review.title')}
          subtitle={query.data?.project.name}
          onBack={navigation.goBack}
          trailing={<SyncBadge />}
        />
      }
    >
      <QueryContent query={query}>
        {(survey) =>
          survey.openings.length === 0 ? (
            <EmptyState
              icon="clipboard-outline"
              title={t('survey.review.emptyTitle')}
              message={t('survey.review.emptyMessage')}
              action={{ label: t('survey.review.emptyAction'), onPress: navigation.goBack }}
            />
          ) : (
            <SurveyReview
              survey={survey}
              onOpenOpening={(openingId) =>
                navigation.navigate('OpeningEditor', { projectId, openingId })
              }
              onSign={() => navigation.navigate('SurveySignature', { projectId })}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
