import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { colors, radii, spacing, type Tone } from '@/constants/theme';
import type { ProjectStatus } from '@/domain/production/projectStatus';
import { describeProgress } from '@/domain/projects/describeProgress';
import type { ProjectSummary } from '@/services/database/repositories/projectSummaries';

type Props = { project: ProjectSummary; onOpen: (projectId: string) => void };

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  survey: 'neutral',
  cutting: 'brand',
  assembly: 'info',
  done: 'success',
};

export const ProjectCard = memo(function ProjectCard({ project, onOpen }: Props) {
  const { t } = useTranslation();
  const { name, site_address, status } = project;
  const statusLabel = t(`common.projectStatus.${status}`);
  const { text, finishedCount } = describeProgress(t, project);
  return (
    <Card
      isOutlined
      accessibilityLabel={[name, site_address, statusLabel, text].filter(Boolean).join(', ')}
      onPress={() => onOpen(project.project_id)}
      style={styles.card}
    >
      <Row>
        <IconDisc icon="business-outline" />
        <View style={layoutStyles.fill}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          {!!site_address && (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={1}>
              {site_address}
            </AppText>
          )}
        </View>
        <Badge label={statusLabel} tone={STATUS_TONES[status]} />
      </Row>
      <Row style={styles.progress}>
        <AppText variant="caption" color={colors.secondaryText} style={layoutStyles.shrink}>
          {text}
        </AppText>
        {finishedCount !== null && (
          <ProgressBar
            label={text}
            value={finishedCount}
            total={project.opening_count}
            style={styles.bar}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  progress: { padding: spacing.sm, borderRadius: radii.badge, backgroundColor: colors.page },
  bar: { flexGrow: 1, minWidth: 48 },
});
