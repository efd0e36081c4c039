import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { PROJECT_STATUSES } from '@/domain/production/projectStatus';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ProjectFilter } from '@/services/database/repositories/projectSummaries';

type Props = { filter: ProjectFilter; onChange: (filter: ProjectFilter) => void };

export function ProjectFilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <View style={isTablet ? styles.sideBySide : styles.stacked}>
      <View style={isTablet && styles.search}>
        <SearchField
          label={t('projects.list.searchLabel')}
          placeholder={t('projects.list.searchPlaceholder')}
          value={filter.search}
          onChangeText={(search) => onChange({ ...filter, search })}
        />
      </View>
      <View style={styles.statuses}>
        <ChipRow isScrollable>
          {[null, ...PROJECT_STATUSES].map((status) => (
            <Chip
              key={status ?? 'all'}
              role="radio"
              label={status ? t(`common.projectStatus.${status}`) : t('projects.list.allStatuses')}
              isSelected={status === filter.status}
              onPress={() => onChange({ ...filter, status })}
            />
          ))}
          <View style={styles.endSpacer} />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  search: { flex: 1 },
  // The chips scroll to the screen's edge, across the list's padding.
  statuses: { marginRight: -spacing.lg },
  endSpacer: { width: spacing.sm },
});
