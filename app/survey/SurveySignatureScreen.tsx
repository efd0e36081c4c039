import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/app/navigation/routes';
import { SignatureForm } from '@/components/survey/SignatureForm';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSurvey } from '@/hooks/survey/useSurvey';

export function SurveySignatureScreen({ navigation, route }: MainScreenProps<'SurveySignature'>) {
  const { t } = useTranslation();
  const query = useSurvey(route.params.projectId);

  return (
    <Screen
      hasFooter
      header={
        <ScreenHeader
          isForm
          title={t('survey.signature.title')}
          subtitle={query.data?.project.name}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryContent query={query}>
        {(survey) => <SignatureForm survey={survey} onSigned={navigation.goBack} />}
      </QueryContent>
    </Screen>
  );
}
