import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { colors, radii } from '@/constants/theme';
import { formatSignedBy, type Survey } from '@/domain/survey/survey';
import { useCanWrite } from '@/hooks/useCanWrite';

import { SignatureImage } from './SignatureImage';

type Props = { survey: Survey; onSign: () => void };

export function SignatureCard({ survey, onSign }: Props) {
  const { t, i18n } = useTranslation();
  const canSign = useCanWrite('survey_signature');
  const { signature, isSignatureOutdated } = survey;
  const hint = canSign ? t('survey.signature.hint') : null;
  const caption = signature ? formatSignedBy(t, i18n.language, signature) : hint;

  return (
    <Card>
      <SectionHeading
        title={t('survey.signature.title')}
        trailing={<StateBadge survey={survey} />}
      />
      {isSignatureOutdated && <Banner tone="warning" message={t('survey.signature.outdated')} />}
      {signature && (
        <View aria-hidden style={styles.image}>
          <SignatureImage svgPath={signature.svg_path} />
        </View>
      )}
      {!!caption && (
        <AppText variant="detail" color={colors.secondaryText}>
          {caption}
        </AppText>
      )}
      {canSign && (
        <Button
          variant={signature && !isSignatureOutdated ? 'outline' : 'primary'}
          icon="create-outline"
          label={t(signature ? 'survey.signature.signAgain' : 'survey.signature.collect')}
          onPress={onSign}
        />
      )}
    </Card>
  );
}

function StateBadge({ survey }: { survey: Survey }) {
  const { t } = useTranslation();
  if (!survey.signature) return <Badge label={t('survey.signature.unsigned')} />;
  if (survey.isSignatureOutdated) {
    return (
      <Badge tone="warning" icon="time-outline" label={t('survey.signature.earlierVersion')} />
    );
  }
  return <Badge tone="success" icon="checkmark" label={t('survey.signature.signed')} />;
}

const styles = StyleSheet.create({
  image: { height: 120, borderRadius: radii.control, backgroundColor: colors.page },
});
